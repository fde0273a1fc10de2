import type * as Phone from './serverAddress';

export const serverAddress: typeof Phone.serverAddress = () => location.origin;
