import {readFileSync} from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';

// ast-grep ignores every registration after the first one of a process.
registerDynamicLanguage({kotlin, swift});

export function parseSourceFile(language: 'kotlin' | 'swift', filePath: string): SgNode {
  return parse(language, readFileSync(filePath, 'utf8')).root();
}
