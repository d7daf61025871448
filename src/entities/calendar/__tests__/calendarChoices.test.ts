import {createCalendar} from '../../../../dev/fakes/alarms/calendarFactories';
import {createChoice, reconcileChoices} from '../model/calendarChoices';

const CHOICES = [
  createChoice(createCalendar('1', 'Work'), true),
  createChoice(createCalendar('2', 'Sport'), false),
];

it('matches by title when two calendars exchange their ids', () => {
  const calendars = [createCalendar('1', 'Sport'), createCalendar('2', 'Work')];

  expect(reconcileChoices(CHOICES, calendars)).toMatchObject([
    {calendarId: '2', title: 'Work', enabled: true},
    {calendarId: '1', title: 'Sport', enabled: false},
  ]);
});

it('keeps both choices when the calendars return one at a time with reused ids', () => {
  const firstCalendar = createCalendar('1', 'Sport');
  const choices = reconcileChoices(CHOICES, [firstCalendar]);

  expect(reconcileChoices(choices, [firstCalendar, createCalendar('2', 'Work')])).toMatchObject([
    {calendarId: '2', title: 'Work', enabled: true},
    {calendarId: '1', title: 'Sport', enabled: false},
  ]);
});

it('applies no choice to a calendar of another account that reuses an id', () => {
  const calendar = {...createCalendar('2', 'Clients'), accountName: 'sam@example.org'};

  const choices = reconcileChoices(CHOICES, [calendar]);

  expect(choices.map(({calendarId}) => calendarId)).toEqual(['1', null]);
});

it.each([{title: 'Office'}, {accountName: 'Personal'}])(
  'keeps the choice after the rename %j',
  changes => {
    const [choice] = reconcileChoices(CHOICES, [{...createCalendar('1', 'Work'), ...changes}]);

    expect(choice).toMatchObject({calendarId: '1', enabled: true, ...changes});
  },
);

it('matches by id when two calendars have the same title and account', () => {
  const calendars = [createCalendar('1', 'Calendar'), createCalendar('2', 'Calendar')];
  const choices = calendars.map(calendar => createChoice(calendar, calendar.id === '1'));

  expect(reconcileChoices(choices, [...calendars].reverse())).toEqual(choices);
});
