import { findExpoProjects, findReactNativeProjects } from "./project";

let expoProjects;
let reactNativeProjects;

beforeAll(async () => {
  expoProjects = await findExpoProjects();
  reactNativeProjects = await findReactNativeProjects();
});

test("links the module class of device-actions", () => {
  const project = expoProjects.find(({ name }) => name === "device-actions");

  expect(project.modules).toMatchObject([
    { classifier: "app.onthedot.deviceactions.DeviceActionsModule" },
  ]);
});

test.each([
  "@react-native-async-storage/async-storage",
  "@react-native-community/datetimepicker",
  "expo-audio",
  "expo-brightness",
  "expo-contacts",
  "expo-crypto",
  "expo-file-system",
  "expo-image-picker",
  "expo-localization",
  "expo-notifications",
])("links %s", (libraryName) => {
  const projectNames = [...expoProjects, ...reactNativeProjects].map(
    ({ name }) => name
  );

  expect(projectNames).toContain(libraryName);
});

test("does not link the dev launcher, which conflicts with headless starts", () => {
  expect(expoProjects.map(({ name }) => name)).not.toContain(
    "expo-dev-launcher"
  );
});
