import type { Whereabouts } from './types';

/** The key of a hidden stop that is at home, and so is no stop. */
export const HIDDEN_HOME_KEY = 'home';

const LINK =
  /\b(?:[a-z][a-z+]{1,15}:\/\/|www\.|tel:)\S+|\b(?:[a-z\d-]{1,63}\.){1,4}(?:com|org|net|io|us|me|app|co|uk|de|si|gg|ly)(?:\/\S*|$)/gi;
const SERVICE = /^(?:zoom|teams|meet|webex|hangouts?|skype|facetime|online|virtual|phone)$/;
const AROUND_A_SERVICE =
  /^(?:google|microsoft|ms|cisco|meetings?|call|video|conference|webinar|link|join|via|on|in|by|the|a|or|and|id|passcode|\d+)$/;
const BETWEEN_PARTS = /([;,|\n()<>]|\s[-–—/]\s|:\s(?!\d))/;
const LOOSE_ENDS = /^[\s;,|:/–—-]+|[\s;,|:/–—-]+$/g;

/** Names match without regard to case or outer spaces. */
export function nameKey(name: string): string {
  return name.trim().toLowerCase().normalize('NFC');
}

/** Whether the words say only how to join a call: "Microsoft Teams Meeting", but not "Teams Sports Hall". */
function isAboutJoining(part: string, besideLink: boolean): boolean {
  const words = part
    .toLowerCase()
    .split(/[\s:.#-]+/)
    .filter(Boolean);
  const isJoiningWord = (word: string): boolean => SERVICE.test(word) || AROUND_A_SERVICE.test(word);
  const saysSo = (word: string): boolean =>
    SERVICE.test(word) || (besideLink && /^(join|link|id|passcode)$/.test(word));
  return words.every(isJoiningWord) && words.some(saysSo);
}

/** The text without its links and meeting services; empty when nothing else is there. */
function addressIn(text: string): string {
  const unlinked = text.trim().replace(LINK, '|');
  const hasLink = unlinked !== text.trim();
  const parts = unlinked.split(BETWEEN_PARTS).filter((_, index) => index % 2 === 0);
  const kept = parts.filter((part) => !isAboutJoining(part, hasLink));
  if (!hasLink && kept.length === parts.length) return unlinked;
  return kept
    .map((part) => part.replace(LOOSE_ENDS, ''))
    .filter(Boolean)
    .join(', ');
}

export function isHome(location: string | null): boolean {
  return location !== null && /^\s*(?:at )?home\s*$/i.test(location);
}

export function isAtHome({ location, hiddenStop }: Whereabouts): boolean {
  return hiddenStop?.key === HIDDEN_HOME_KEY || isHome(location);
}

/** The part of a location that someone can travel to. Null for a blank, a link, a meeting service and Home. */
export function stopLocation(location: string | null): string | null {
  const address = location === null ? '' : addressIn(location);
  return address === '' || isHome(address) ? null : address;
}
