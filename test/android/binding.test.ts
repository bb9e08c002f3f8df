import ts from "typescript";
import * as registryKeys from "../../modules/device-actions/src/registry-keys";
import { kotlinSource } from "./kotlin-sources";
import { findCaptures, MODULE_ROOT, readText } from "./project";

// Matches `AsyncFunction("name") Coroutine { first: Type, second: Type ->`.
const KOTLIN_FUNCTION_PATTERN =
  /\b(?<async>Async)?Function\("(?<name>\w+)"\)(?: Coroutine)? \{(?<parameterList>[^\n{}]*(?=->))?/g;

// Enum classes have the name of their TypeScript union.
const TYPESCRIPT_TYPES = {
  Boolean: "boolean",
  Double: "number",
  Int: "number",
  "List<String>": "string[]",
  String: "string",
  "String?": "string | null",
};

const bindingSource = readText(MODULE_ROOT, "src/native-module.ts");
const { statements } = ts.createSourceFile(
  "native-module.ts",
  bindingSource,
  ts.ScriptTarget.Latest,
  true
);
const bindingMembers = statements.find(ts.isClassDeclaration).members;

function findBindingType(typeName) {
  return statements
    .filter(ts.isTypeAliasDeclaration)
    .find((alias) => alias.name.text === typeName).type;
}

function getBindingFunctions() {
  return bindingMembers.filter(ts.isMethodDeclaration).map((method) => ({
    name: method.name.text,
    isAsync: method.type.getText().startsWith("Promise<"),
    parameters: method.parameters.map((parameter) => parameter.getText()),
  }));
}

function getKotlinFunctions() {
  return [...kotlinSource.matchAll(KOTLIN_FUNCTION_PATTERN)].map(
    ({ groups }) => ({
      name: groups.name,
      isAsync: groups.async !== undefined,
      parameters: translateParameters(groups.parameterList ?? ""),
    })
  );
}

/** Expo supplies a `Promise` parameter itself, so JavaScript does not pass it. */
function translateParameters(parameterList) {
  return [...parameterList.matchAll(/(\w+): ([\w<>?]+)/g)]
    .filter(([, , type]) => type !== "Promise")
    .map(([, name, type]) => `${name}: ${TYPESCRIPT_TYPES[type] ?? type}`);
}

function getKotlinEventNames() {
  const [eventList] = findCaptures(kotlinSource, /\bEvents\(([^)]*)\)/g);
  return findCaptures(eventList, /"(\w+)"/g);
}

test("the binding requires the module by its Kotlin name", () => {
  const [moduleName] = findCaptures(kotlinSource, /\bName\("(\w+)"\)/g);

  expect(bindingSource).toContain(
    `requireNativeModule<DeviceActionsModule>("${moduleName}")`
  );
});

test("both sides declare the same functions and parameters", () => {
  expect(getKotlinFunctions()).toEqual(getBindingFunctions());
});

test("both sides declare the same constants", () => {
  const expectedNames = bindingMembers
    .filter(ts.isPropertyDeclaration)
    .map((property) => property.name.text);

  expect(findCaptures(kotlinSource, /\bConstant\("(\w+)"\)/g)).toEqual(
    expectedNames
  );
});

test("both sides declare the same events", () => {
  const expectedNames = findBindingType("DeviceActionsEvents").members.map(
    (member) => member.name.text
  );

  expect(getKotlinEventNames()).toEqual(expectedNames);
});

test("Kotlin emits exactly the events that it declares", () => {
  const emittedNames = findCaptures(kotlinSource, /emitEvent\("(\w+)"/g);

  expect(new Set(emittedNames)).toEqual(new Set(getKotlinEventNames()));
});

test.each(findCaptures(kotlinSource, /enum class (\w+)/g))(
  "both sides give %s the same values",
  (enumName) => {
    const [enumBody] = findCaptures(
      kotlinSource,
      new RegExp(`enum class ${enumName}\\b[^{]*{([^}]*)}`, "g")
    );
    const expectedValues = findBindingType(enumName).types.map(
      ({ literal }) => literal.text
    );

    expect(findCaptures(enumBody, /"(\w+)"/g)).toEqual(expectedValues);
  }
);

test.each(Object.entries(registryKeys))(
  "both sides define %s as %p",
  (constantName, value) => {
    expect(kotlinSource).toContain(`const val ${constantName} = "${value}"`);
  }
);
