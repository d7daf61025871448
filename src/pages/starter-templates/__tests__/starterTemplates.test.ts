import {validateTemplate} from '@keychime/protocol';
import {STARTER_TEMPLATES} from '../model/starterTemplates';

it.each(STARTER_TEMPLATES)('the starter "$title" is a valid template', starter => {
  expect(validateTemplate(starter, new Set())).toEqual([]);
});
