import { boxType, findAncestor } from "../model/hierarchy";
import type { Library } from "../model/Library";
import {
  ARRAY_TYPE_NAME,
  type Bindings,
  BOXED_NAMES,
  type JavaType,
  type Member,
  UNKNOWN_TYPE,
} from "../model/types";

/**
 * Binds the variables of `declaredType` that are still `UNKNOWN_TYPE` in `bindings`, by matching
 * it against `actualType`. Either type may be a subtype of the other.
 */
export function unifyTypes(
  declaredType: JavaType,
  actualType: JavaType | null | undefined,
  bindings: Bindings,
  library: Library,
): void {
  if (!actualType || actualType === UNKNOWN_TYPE) return;
  if (!declaredType.declaration && bindings.get(declaredType.name) === UNKNOWN_TYPE) {
    bindings.set(declaredType.name, boxType(actualType, library));
    return;
  }
  const actual = findAncestor(actualType, declaredType.declaration) ?? actualType;
  const declared = findAncestor(declaredType, actual.declaration) ?? declaredType;
  if (declared.name !== actual.name) return;
  declared.arguments.forEach((argument, index) =>
    unifyTypes(argument, actual.arguments[index], bindings, library),
  );
}

/** Returns the declared type that the argument at `index` is passed as. */
export function getParameterType(
  member: Member,
  index: number,
  argumentType?: JavaType | null,
): JavaType | undefined {
  const lastIndex = member.parameters.length - 1;
  if (!member.isVariadic || index < lastIndex) return member.parameters[index]?.type;
  const arrayType = member.parameters[lastIndex]?.type;
  return argumentType?.name === ARRAY_TYPE_NAME ? arrayType : arrayType?.arguments[0];
}

/** Rates an argument for overload resolution: 2 is exact, below 0 is incompatible. */
export function scoreArgument(
  parameterType: JavaType,
  argumentType: JavaType,
  library: Library,
): number {
  if (parameterType.name === ARRAY_TYPE_NAME && argumentType.name === ARRAY_TYPE_NAME) {
    const [parameterElement = UNKNOWN_TYPE] = parameterType.arguments;
    const [argumentElement = UNKNOWN_TYPE] = argumentType.arguments;
    const isPrimitive =
      BOXED_NAMES.has(parameterElement.name) || BOXED_NAMES.has(argumentElement.name);
    if (isPrimitive) return parameterElement.name === argumentElement.name ? 2 : -4;
    return scoreArgument(parameterElement, argumentElement, library) + 0.5;
  }
  if (parameterType.name === argumentType.name) return 2;
  const boxedArgument = boxType(argumentType, library);
  if (BOXED_NAMES.has(parameterType.name)) {
    if (boxType(parameterType, library).name === boxedArgument.name) return 1.5;
    return BOXED_NAMES.has(argumentType.name) ? 0.5 : -4;
  }
  if (parameterType.name === ARRAY_TYPE_NAME) return -4;
  const acceptsAnything = !parameterType.declaration || parameterType.name === "Object";
  return acceptsAnything || findAncestor(boxedArgument, parameterType.declaration) ? 1 : -4;
}
