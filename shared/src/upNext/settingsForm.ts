import * as z from 'zod';
import { profile } from '../model/entities/profile';

const { nudgeGetReady, nudgeLeave, nudgeLate, nudgeBreak, listeningUrl } = profile.fields;

export const nudgeSettingsForm = z.object({
  nudgeGetReady: nudgeGetReady.unwrap(),
  nudgeLeave: nudgeLeave.unwrap(),
  nudgeLate: nudgeLate.unwrap(),
  nudgeBreak: nudgeBreak.unwrap(),
  listeningUrl: z
    .string()
    .nullable()
    .transform((typed) => typed?.trim() || null)
    .pipe(listeningUrl.unwrap()),
});
