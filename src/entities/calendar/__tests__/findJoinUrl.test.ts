import {findJoinUrl} from '../lib/findJoinUrl';

const TEAMS_URL = 'https://teams.microsoft.com/l/meetup-join/19%3ameeting_x%40thread.v2/0?a=1&b=2';
const ZOOM_URL = 'https://example.zoom.us/j/5550100?pwd=a.b';

it.each([
  TEAMS_URL,
  ZOOM_URL,
  'https://meet.google.com/kch-ymed-emo',
  'https://teams.live.com/meet/5550100',
  'https://example.webex.com/example/j.php?MTID=m1',
  'https://meet.jit.si/Retro',
])('finds %s inside a sentence', url => {
  expect(findJoinUrl({notes: `See https://example.com/agenda, then join (${url}).`})).toBe(url);
});

it.each([
  'https://example.zoom.us/j/',
  'https://teams.microsoft.com/meetingOptions/?id=1',
  'https://meet.google.com/',
  'https://zoom.us.example.com/j/5550100',
  'https://zoom.us@example.com/j/5550100',
  'https://[',
])('ignores %s', url => {
  expect(findJoinUrl({url})).toBeUndefined();
});

it('returns the inner URL of an Outlook Safe Link', () => {
  const query = `url=${encodeURIComponent(TEAMS_URL)}&data=05`;
  const notes = `Join<https://eur01.safelinks.protection.outlook.com/?${query}>`;

  expect(findJoinUrl({notes})).toBe(TEAMS_URL);
});

it('decodes the ampersands of a link in HTML notes', () => {
  expect(findJoinUrl({notes: `<a href="${TEAMS_URL.replace('&', '&amp;')}">Join</a>`})).toBe(
    TEAMS_URL,
  );
});

it('prefers the location to the notes', () => {
  expect(findJoinUrl({location: ZOOM_URL, notes: TEAMS_URL})).toBe(ZOOM_URL);
});
