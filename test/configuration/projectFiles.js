import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export function resolveProjectPath(...segments) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readProjectFile(filePath) {
  return readFileSync(resolveProjectPath(filePath), 'utf8');
}

/** Reads Kotlin, Swift, Gradle or Ruby source without its comment lines. */
export function readSourceCode(filePath) {
  return readProjectFile(filePath).replace(/^\s*(\/\/|\/?\*|# ).*$/gm, '');
}

/** Attributes lose their namespace prefix, and child elements are always arrays. */
export function parseXml(xml) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    ignoreDeclaration: true,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  const [[rootElement]] = Object.values(parser.parse(xml));
  return rootElement;
}

export function readXml(filePath) {
  return parseXml(readProjectFile(filePath));
}

/** Returns the unquoted value of a `name = value` line of a Gradle file. */
export function readGradleValue(filePath, name) {
  const pattern = new RegExp(`^\\s*${name} ?= ?"?(.*?)"?$`, 'm');
  return readSourceCode(filePath).match(pattern)?.[1];
}

function convertPlistNode(node) {
  const [[type, children]] = Object.entries(node);
  switch (type) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.key
            ? [[convertPlistNode(child), convertPlistNode(children[index + 1])]]
            : [],
        ),
      );
    case 'array':
      return children.map(convertPlistNode);
    case 'true':
    case 'false':
      return type === 'true';
    default:
      return children[0]?.['#text'] ?? '';
  }
}

export function readPlist(filePath) {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreDeclaration: true,
    parseTagValue: false,
  });
  const [{ plist }] = parser.parse(readProjectFile(filePath));
  return convertPlistNode(plist[0]);
}
