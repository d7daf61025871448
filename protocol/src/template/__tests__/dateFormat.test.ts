import {isValidDateFormat} from '../dateFormat';

it.each(['short', 'yyyy-MM-dd', "EEEE 'at' h:mm a", "h 'o''clock'"])(
  'accepts the valid date format %j',
  dateFormat => {
    expect(isValidDateFormat(dateFormat)).toBe(true);
  },
);

it.each(['', 'YYYY', 'ddd', 'MMMMM', 'zzz', "'unclosed"])(
  'rejects the invalid date format %j',
  dateFormat => {
    expect(isValidDateFormat(dateFormat)).toBe(false);
  },
);
