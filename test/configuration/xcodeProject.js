import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readProjectFile } from './projectFiles';

/** Reads the settings and members of the app target. Paths are relative to the project root. */
export function readXcodeProject() {
  const { objects, rootObject } = parse(
    readProjectFile('ios/Jawla.xcodeproj/project.pbxproj'),
  );
  const project = objects[rootObject];
  const target = objects[project.targets[0]];

  function getPath(id) {
    const parentId = Object.keys(objects).find(candidateId =>
      objects[candidateId].children?.includes(id),
    );
    const parentPath = parentId ? getPath(parentId) : 'ios';
    return path.posix.join(parentPath, objects[id].path ?? '');
  }

  function listMemberPaths(phaseType) {
    return target.buildPhases
      .map(id => objects[id])
      .find(phase => phase.isa === phaseType)
      .files.map(id => objects[id].fileRef)
      .flatMap(id => objects[id].children ?? [id])
      .map(getPath);
  }

  const { buildConfigurations } = objects[target.buildConfigurationList];
  return {
    knownRegions: project.knownRegions,
    sourcePaths: listMemberPaths('PBXSourcesBuildPhase'),
    resourcePaths: listMemberPaths('PBXResourcesBuildPhase'),
    /** Returns the value in each build configuration: Debug, then Release. */
    getBuildSettings: name =>
      buildConfigurations.map(id => String(objects[id].buildSettings[name])),
  };
}
