import { basename } from 'node:path';

const WRITE_METHODS = ['insert', 'update', 'delete'];

/** The names of the methods that are called on the result of `call`, in order. */
function listChainedMethods(call) {
  const { parent } = call;
  if (parent.type !== 'MemberExpression' || parent.object !== call) return [];
  return [parent.property.name, ...listChainedMethods(parent.parent)];
}

/** A tables file also exports types, and constants in upper case. */
function listImportedTables(declaration) {
  if (!declaration.source.value.endsWith('.tables.js')) return [];
  return declaration.specifiers
    .filter(({ importKind }) => importKind !== 'type' && declaration.importKind !== 'type')
    .map(({ local }) => local.name)
    .filter((name) => name !== name.toUpperCase());
}

function checkQueriesFile(context) {
  const ownTablesSource = `./${basename(context.filename, '.queries.ts')}.tables.js`;
  const foreignTables = [];
  return {
    ImportDeclaration(node) {
      if (node.source.value !== ownTablesSource) foreignTables.push(...listImportedTables(node));
    },
    CallExpression(node) {
      const table = node.arguments[0]?.name;
      if (!foreignTables.includes(table)) return;
      const method = node.callee.property?.name;
      const hasJoin = listChainedMethods(node).some((name) => name?.endsWith('Join'));
      if (WRITE_METHODS.includes(method) || (method === 'from' && !hasJoin)) {
        context.report({ node, message: `Move this statement to the queries file of ${table}.` });
      }
    },
  };
}

function checkOtherFile(context) {
  const reportSql = (node) =>
    context.report({ node, message: 'Only a *.queries.ts file may use a table or the ORM.' });
  return {
    ImportDeclaration(node) {
      const isOrmImport = node.source.value.startsWith('drizzle-orm');
      if (isOrmImport || listImportedTables(node).length > 0) reportSql(node);
    },
    'MemberExpression[property.name="orm"]': reportSql,
    'ObjectPattern > Property[key.name="orm"]': reportSql,
    'MemberExpression[object.property.name="connection"]': reportSql,
    'MemberExpression[object.name="database"][property.name="connection"]': reportSql,
  };
}

/** `<name>.queries.ts` owns the tables of `<name>.tables.ts`. Other queries files only join them. */
export const tableOwnership = {
  create: (context) =>
    context.filename.endsWith('.queries.ts') ? checkQueriesFile(context) : checkOtherFile(context),
};
