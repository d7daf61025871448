import {
  formatToken,
  getTemplateByteLength,
  MAX_BODY_LENGTH,
  MAX_SYNC_PAGE_BYTES,
  MAX_TITLE_LENGTH,
  normalizeKeyword,
  validateTemplate,
  type Template,
  type TemplateIssue,
} from '@keychime/protocol';

function describeIssue(issue: TemplateIssue): string {
  switch (issue.code) {
    case 'titleMissing':
      return 'Enter a title.';
    case 'titleTooLong':
      return `Shorten the title to ${MAX_TITLE_LENGTH} characters.`;
    case 'keywordInvalid':
      return 'A keyword starts with ";" and has no spaces, like ";sig".';
    case 'keywordInUse':
      return 'Another template has this keyword.';
    case 'bodyMissing':
      return 'Enter a body.';
    case 'bodyTooLong':
      return `Shorten the body to ${MAX_BODY_LENGTH} characters.`;
    case 'actionMissing':
      return 'Name an action in desktopAction.';
    case 'tokenUnmatched':
      return `${formatToken(issue.key)} has no blank. Add "- key: ${issue.key}" under blanks.`;
    case 'blankUnused':
      return `The body does not use ${formatToken(issue.key)}. Use it, or remove its blank.`;
    case 'blankDuplicated':
      return `Two blanks have the key "${issue.key}".`;
    case 'optionsMissing':
      return `The choice blank "${issue.key}" needs options.`;
  }
}

export function getUsedKeywords(templates: Template[]): Set<string> {
  return new Set(templates.flatMap(({keyword}) => (keyword ? [normalizeKeyword(keyword)] : [])));
}

/** Returns one sentence for each reason why `template` cannot be saved. */
export function getTemplateProblems(template: Template, usedKeywords: Set<string>): string[] {
  const problems = validateTemplate(template, usedKeywords).map(describeIssue);
  return getTemplateByteLength(template) > MAX_SYNC_PAGE_BYTES
    ? [...problems, 'The blanks are too large to sync.']
    : problems;
}
