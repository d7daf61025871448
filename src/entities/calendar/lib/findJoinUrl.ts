import type {CalendarEvent} from '../../../shared/services';

/** The paths of meetings, by the domain of their service. */
const MEETING_PATHS: Record<string, RegExp> = {
  'zoom.us': /^\/((j|w|s|wc|wc\/join)\/\d+|my\/.+)/,
  'zoom.com': /^\/((j|w|s)\/\d+|my\/.+)/,
  'zoomgov.com': /^\/((j|w|s)\/\d+|my\/.+)/,
  'meet.google.com': /^\/(?!(new|landing|about)\/?$|tel\/)./,
  'teams.microsoft.com': /^\/(l\/meetup-join\/.|meet\/\d)/,
  'teams.microsoft.us': /^\/(l\/meetup-join\/.|meet\/\d)/,
  'teams.cloud.microsoft': /^\/(l\/meetup-join\/.|meet\/\d)/,
  'teams.live.com': /^\/meet\/\d/,
  'webex.com': /\/(j\.php$|(meet|join|joinservice)\/.)/,
  'gotomeeting.com': /^\/join\/\d/,
  'meet.goto.com': /^\/./,
  'meet.jit.si': /^\/./,
  'whereby.com': /^\/[^/]+\/?$/,
  'facetime.apple.com': /^\/join/,
  'app.slack.com': /^\/huddle\/./,
  'v.ringcentral.com': /^\/join\/./,
};

const URL_PATTERN = /https:\/\/[^\s<>"\\]+/gi;
const TRAILING_PUNCTUATION = /[.,;:!?')\]]{1,8}$/;

function isInDomain({hostname}: URL, domain: string): boolean {
  return hostname === domain || hostname.endsWith(`.${domain}`);
}

/** Returns the destination of an Outlook Safe Link or of a Google Calendar redirect. */
function getRedirectTarget(url: URL): string | null {
  if (isInDomain(url, 'safelinks.protection.outlook.com')) {
    return url.searchParams.get('url');
  }
  return isInDomain(url, 'google.com') && url.pathname === '/url'
    ? url.searchParams.get('q')
    : null;
}

function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

function resolveMeetingUrl(text: string): string | undefined {
  const url = parseUrl(text);
  if (url?.protocol !== 'https:') {
    return undefined;
  }
  const redirectTarget = getRedirectTarget(url);
  if (redirectTarget) {
    return resolveMeetingUrl(redirectTarget);
  }
  const isMeeting = Object.entries(MEETING_PATHS).some(
    ([domain, pathPattern]) => isInDomain(url, domain) && pathPattern.test(url.pathname),
  );
  return isMeeting ? url.href : undefined;
}

/** Returns the first video meeting link in the URL, the location or the notes of an event. */
export function findJoinUrl({
  url,
  location,
  notes,
}: Pick<CalendarEvent, 'url' | 'location' | 'notes'>): string | undefined {
  // Google Calendar stores notes as HTML.
  const text = [url, location, notes].join(' ').replaceAll('&amp;', '&');
  for (const candidate of text.match(URL_PATTERN) ?? []) {
    const meetingUrl = resolveMeetingUrl(candidate.replace(TRAILING_PUNCTUATION, ''));
    if (meetingUrl) {
      return meetingUrl;
    }
  }
  return undefined;
}
