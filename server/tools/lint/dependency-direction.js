import { dirname, relative, resolve, sep } from 'node:path';

/** The directories of `filePath`, outermost first, from `src` on. */
function getDirectoryNames(workingDirectory, filePath) {
  return relative(workingDirectory, dirname(filePath)).split(sep);
}

/** `layers` lists directories in import order; the directories of one layer are independent. */
function findLayerIndex(layers, directoryName) {
  return layers.findIndex((layer) => layer.includes(directoryName));
}

/** Compares the two paths at the first directory in which they differ. */
function findViolation(layersByParent, importerNames, importedNames) {
  const depth = importerNames.findIndex((name, index) => name !== importedNames[index]);
  if (depth === -1) return undefined;
  const parent = importerNames.slice(0, depth).join('/');
  const layers = layersByParent[parent];
  if (!layers) return undefined;

  const [importer, imported] = [importerNames[depth], importedNames[depth]];
  if (imported === undefined) return `${parent}/${importer} must not import a file of ${parent}.`;
  const unlisted = [importer, imported].find((name) => findLayerIndex(layers, name) === -1);
  if (unlisted) return `Add ${unlisted} to the layers of ${parent} in .oxlintrc.json.`;
  if (findLayerIndex(layers, imported) < findLayerIndex(layers, importer)) return undefined;
  return `${parent}/${importer} must not import ${parent}/${imported}.`;
}

/** A directory imports only directories of earlier layers, with type imports too. */
export const dependencyDirection = {
  meta: { schema: [{ type: 'object' }] },
  create(context) {
    function checkSource({ source }) {
      if (!source?.value?.startsWith('.')) return;
      const message = findViolation(
        context.options[0],
        getDirectoryNames(context.cwd, context.filename),
        getDirectoryNames(context.cwd, resolve(dirname(context.filename), source.value)),
      );
      if (message) context.report({ node: source, message });
    }

    return {
      ImportDeclaration: checkSource,
      ImportExpression: checkSource,
      ExportAllDeclaration: checkSource,
      ExportNamedDeclaration: checkSource,
    };
  },
};
