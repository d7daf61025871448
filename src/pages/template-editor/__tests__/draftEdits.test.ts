import {buildBlank, buildDraft} from '../../../../test/templateBuilders';
import {insertToken, removeBlank, replaceBlank} from '../model/draftEdits';

it('renames every token of a blank but no escaped braces', () => {
  const draft = buildDraft({body: '{{a}} \\{{a}} {{ a }}'});

  expect(replaceBlank(draft, 'a', buildBlank('name')).body).toBe('{{name}} \\{{a}} {{name}}');
});

it('inserts after a token when the cursor is inside it', () => {
  const draft = buildDraft({body: '{{name}}!'});

  expect(insertToken(draft, 'b', {start: 4, end: 4}).body).toBe('{{name}}{{b}}!');
});

it('replaces the selected text with the token', () => {
  const draft = buildDraft({body: 'Hi Sam!'});

  expect(insertToken(draft, 'name', {start: 3, end: 6}).body).toBe('Hi {{name}}!');
});

it('removes the tokens together with their blank', () => {
  expect(removeBlank(buildDraft({body: '{{a}}-{{a}}'}), 'a')).toMatchObject({
    body: '-',
    blanks: [],
  });
});
