import { globSync } from 'node:fs';
import { join } from 'node:path';
import type { RefuelWarning } from '@fuel-card/domain/refuel-warnings';
import type { ReportStatus } from '@fuel-card/domain/support';
import ts from 'typescript';
import { toColumnName } from '../../src/platform/database/connection.ts';
import type { NextAction } from '../../src/ports/mobile-money-gateway.ts';
import type { ApprovalKindName } from '../../src/wallet/approvals/contract.ts';

/** The stored unions that no row type states, by relation and SQL expression. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars -- Read through the type checker.
interface OtherUnions {
  approvals: { kind: ApprovalKindName };
  refuels: { "jsonb_array_elements(warnings)->>'kind'": RefuelWarning['kind'] };
  top_ups: { "next_action->>'type'": NextAction['type'] };
  top_up_report_states: { status: ReportStatus };
}

function listProperties(checker, type) {
  return type.getProperties().map((symbol) => [symbol.name, checker.getTypeOfSymbol(symbol)]);
}

/** `[table name, row type]` for each `defineTable<Row>()({ name })` of `sourceFile`. */
function listRowTypes(checker, sourceFile) {
  return sourceFile.statements
    .filter(ts.isVariableStatement)
    .map((statement) => statement.declarationList.declarations[0].initializer)
    .filter((initializer) => initializer.getText().startsWith('defineTable<'))
    .map(({ expression, arguments: [definition] }) => [
      definition.properties.find(({ name }) => name.text === 'name').initializer.text,
      checker.getTypeFromTypeNode(expression.typeArguments[0]),
    ]);
}

/** `{ relation, expression, values }` for each stored field whose type is a union of strings. */
export function listUnionValues() {
  const tablePaths = globSync(join(import.meta.dirname, '../../src/tables/*.ts'));
  const program = ts.createProgram([import.meta.filename, ...tablePaths], {
    module: ts.ModuleKind.NodeNext,
    lib: ['lib.es5.d.ts'],
  });
  const checker = program.getTypeChecker();
  const otherUnions = program
    .getSourceFile(import.meta.filename)
    .statements.find(ts.isInterfaceDeclaration);
  const rowTypes = [
    ...tablePaths.flatMap((path) => listRowTypes(checker, program.getSourceFile(path))),
    ...listProperties(checker, checker.getTypeAtLocation(otherUnions)),
  ];
  return rowTypes.flatMap(([relation, rowType]) =>
    listProperties(checker, rowType)
      .filter(([, type]) => type.isUnion())
      .map(([fieldName, { types }]) => ({
        relation,
        expression: toColumnName(fieldName),
        values: types.filter((member) => member.isStringLiteral()).map(({ value }) => value),
      }))
      .filter(({ values }) => values.length > 0),
  );
}
