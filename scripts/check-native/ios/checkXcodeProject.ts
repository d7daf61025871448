import {existsSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {RAMP_SECONDS_PRESETS} from '../../../src/shared/services';
import {formatProblem} from '../paths';
import {CORE_DIRECTORY, listIosFiles, PROJECT_FILE} from './paths';
import {readPropertyList} from './readPropertyList';
import type {XcodeTarget} from './readXcodeTargets';

const APP_GROUP = 'group.app.keychime';
const SOUND_FILE_NAMES = ['silence.wav', ...RAMP_SECONDS_PRESETS.map(seconds => `ramp-${seconds}.wav`)];

const infoPlistSchema = z.object({UIAppFonts: z.array(z.string()).default([])});
const entitlementsSchema = z.object({'com.apple.security.application-groups': z.tuple([z.literal(APP_GROUP)])});

function checkTarget({name, memberPaths, infoPlistPath, entitlementsPath}: XcodeTarget): string[] {
  const absentPaths = [...memberPaths, infoPlistPath, entitlementsPath].filter(filePath => !existsSync(filePath));
  if (absentPaths.length > 0) {
    return absentPaths.map(filePath => formatProblem(filePath, `is referenced by the target ${name} but does not exist`));
  }

  const requiredFileNames = [
    'PrivacyInfo.xcprivacy',
    ...infoPlistSchema.parse(readPropertyList(infoPlistPath)).UIAppFonts,
    ...(name === 'Keychime' ? SOUND_FILE_NAMES : []),
  ];
  const memberNames = memberPaths.map(filePath => path.basename(filePath));
  // Resources share the bundle root, and the Swift compiler rejects two files with one name.
  const uniqueFileNames = new Set([...requiredFileNames, ...memberNames.filter(fileName => fileName.endsWith('.swift'))]);
  const problems = [...uniqueFileNames]
    .filter(fileName => memberNames.filter(memberName => memberName === fileName).length !== 1)
    .map(fileName => formatProblem(PROJECT_FILE, `the target ${name} must contain exactly one ${fileName}`));

  if (memberPaths.includes(infoPlistPath)) {
    problems.push(formatProblem(infoPlistPath, `must not be a resource of the target ${name}`));
  }
  if (!entitlementsSchema.safeParse(readPropertyList(entitlementsPath)).success) {
    problems.push(formatProblem(entitlementsPath, `must list only the App Group ${APP_GROUP}`));
  }
  return problems;
}

export function checkXcodeProject(targets: XcodeTarget[]): string[] {
  const memberPaths = new Set(targets.flatMap(target => target.memberPaths));
  const unbuiltPaths = [...listIosFiles('.swift'), ...listIosFiles('.mm')].filter(
    filePath => !filePath.startsWith(CORE_DIRECTORY) && !memberPaths.has(filePath),
  );
  return [...targets.flatMap(checkTarget), ...unbuiltPaths.map(filePath => formatProblem(filePath, 'belongs to no target'))];
}
