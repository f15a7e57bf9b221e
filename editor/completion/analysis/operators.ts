import type { SyntaxNode } from "@lezer/common";

import { boxType } from "../model/hierarchy";
import type { Library } from "../model/Library";
import { BOXED_NAMES, createPrimitiveType, type JavaType } from "../model/types";
import type { TypeInferrer } from "./TypeInferrer";

/** In the order in which numeric promotion prefers them. */
const PROMOTED_NAMES = ["double", "float", "long"];

export function inferLiteralType(
  nodeName: string,
  text: string,
  library: Library,
): JavaType | null {
  switch (nodeName) {
    case "StringLiteral":
      return library.getLangType("String");
    case "IntegerLiteral":
      return createPrimitiveType(/l$/i.test(text) ? "long" : "int");
    case "FloatingPointLiteral":
      return createPrimitiveType(/f$/i.test(text) ? "float" : "double");
    case "CharacterLiteral":
      return createPrimitiveType("char");
    case "BooleanLiteral":
      return createPrimitiveType("boolean");
    default:
      return null;
  }
}

export function inferOperatorType(
  node: SyntaxNode,
  inferrer: TypeInferrer,
  library: Library,
): JavaType | null {
  const operands = node.getChildren("Expression");
  const inferOperand = (index: number): JavaType | null => {
    const operand = operands[index];
    return operand ? inferrer.inferType(operand) : null;
  };
  switch (node.name) {
    case "ParenthesizedExpression":
    case "AssignmentExpression":
    case "UnaryExpression":
    case "UpdateExpression":
      return inferOperand(0);
    case "TernaryExpression":
      return inferOperand(1) ?? inferOperand(2);
    case "InstanceofExpression":
      return createPrimitiveType("boolean");
    case "BinaryExpression": {
      if (node.getChild("CompareOp") || node.getChild("LogicOp"))
        return createPrimitiveType("boolean");
      const names = [inferOperand(0), inferOperand(1)].map(
        (type) => type && boxType(type, library).name,
      );
      if (names.includes("String")) return library.getLangType("String");
      const promotedName = PROMOTED_NAMES.find((name) =>
        names.includes(BOXED_NAMES.get(name) ?? ""),
      );
      return createPrimitiveType(promotedName ?? "int");
    }
    default:
      return null;
  }
}
