import type {SharedContent} from '../../shared/services';

const LINK_PATTERN = /^keychime:\/\/([a-z/]*?)\/?(?:\?([^#]*))?(?:#.*)?$/i;
const PAUSE_PERIODS = ['nextEvent', 'hour', 'evening'] as const;

/** `name` is a title or a keyword. */
export type TemplateReference = {id: string} | {name: string};

export type TemplateLink = {
  kind: 'fill' | 'run';
  template: TemplateReference;
  content?: SharedContent;
};

export type PauseLink = {kind: 'pause'; period: (typeof PAUSE_PERIODS)[number]};

type AppLink =
  | TemplateLink
  | PauseLink
  | {kind: 'templates' | 'templates/new' | 'alarms' | 'agenda' | 'passes' | 'pair'};

function parseTemplateLink(
  kind: TemplateLink['kind'],
  query: URLSearchParams,
): TemplateLink | undefined {
  const id = query.get('id');
  const name = query.get('name')?.trim();
  const text = query.get('text');
  const content = text ? {text} : undefined;
  if (id) {
    return {kind, template: {id}, content};
  }
  return name ? {kind, template: {name}, content} : undefined;
}

/** Returns undefined for an unknown link, or one that lacks a required parameter. */
export function parseAppLink(url: string): AppLink | undefined {
  const [, path, queryText = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  const kind = path?.toLowerCase();
  const query = new URLSearchParams(queryText);

  switch (kind) {
    case '':
      return {kind: 'templates'};
    case 'templates':
    case 'templates/new':
    case 'alarms':
    case 'agenda':
    case 'passes':
    case 'pair':
      return {kind};
    case 'fill':
    case 'run':
      return parseTemplateLink(kind, query);
    case 'pause': {
      const period = PAUSE_PERIODS.find(candidate => candidate === query.get('period'));
      return period && {kind, period};
    }
    default:
      return undefined;
  }
}
