import {existsSync} from 'node:fs';
import path from 'node:path';
import {
  PBXFileReference,
  PBXFileSystemSynchronizedBuildFileExceptionSet,
  PBXNativeTarget,
  XcodeProject,
  type PBXFileSystemSynchronizedRootGroup,
} from '@bacons/xcode';
import {listFiles} from '../paths';
import {IOS_DIRECTORY, PROJECT_FILE} from './paths';

/** Paths are absolute, and include those that the project names but that do not exist. */
export type XcodeTarget = {
  name: string;
  memberPaths: string[];
  infoPlistPath: string;
  entitlementsPath: string;
};

function listSynchronizedMembers(group: PBXFileSystemSynchronizedRootGroup, target: PBXNativeTarget): string[] {
  const directory = path.join(IOS_DIRECTORY, group.props.path ?? '');
  if (!existsSync(directory)) {
    return [directory];
  }
  const excludedPaths = (group.props.exceptions ?? [])
    .filter(PBXFileSystemSynchronizedBuildFileExceptionSet.is)
    .filter(exceptionSet => exceptionSet.props.target === target)
    .flatMap(exceptionSet => exceptionSet.props.membershipExceptions ?? []);
  return listFiles(directory, '').filter(filePath => !excludedPaths.includes(path.relative(directory, filePath)));
}

function listReferencedMembers(target: PBXNativeTarget): string[] {
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files.map(buildFile => buildFile.props.fileRef))
    .filter(PBXFileReference.is)
    .map(fileReference => fileReference.getRealPath());
}

export function readXcodeTargets(): XcodeTarget[] {
  const {targets} = XcodeProject.open(PROJECT_FILE).rootObject.props;
  return targets.filter(PBXNativeTarget.is).map(target => ({
    name: target.props.name,
    memberPaths: [
      ...(target.props.fileSystemSynchronizedGroups ?? []).flatMap(group => listSynchronizedMembers(group, target)),
      ...listReferencedMembers(target),
    ],
    infoPlistPath: `${IOS_DIRECTORY}/${target.getDefaultBuildSetting('INFOPLIST_FILE')}`,
    entitlementsPath: `${IOS_DIRECTORY}/${target.getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS')}`,
  }));
}
