import { buildTask, TIMER_ID } from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

const pickedTask = buildTask("wallpaper");

let phone;
let storedTask;
beforeEach(async () => {
  phone = createTestPhone();
  phone.files.cachedUris.add(pickedTask.params.imageUri);
  [storedTask] = (await phone.saveTimer({ tasks: [pickedTask] })).tasks;
});

const getDocumentUris = () => [...phone.files.documents.keys()];

test("the task still works after the gallery's cache is cleared", async () => {
  phone.files.cachedUris.clear();
  await phone.advanceTo("2027-01-08T08:00");
  expect(phone.device.wallpaper).toEqual({
    fileUri: storedTask.params.imageUri,
    target: "home",
  });
});

test("a missing copy fails the task", async () => {
  phone.files.documents.clear();
  await phone.advanceTo("2027-01-08T08:00");
  expect(phone.readRunLog()[0].results).toMatchObject([
    { status: "failed", message: "The image is missing. Choose it again." },
  ]);
});

test("the copy is removed with its last reference", async () => {
  await phone.saveTimer({ tasks: [buildTask("dialog")] });
  expect(getDocumentUris()).toEqual([]);
});

test("deleting one of two timers leaves their shared copy", async () => {
  await phone.saveTimer({ id: "duplicate", tasks: [storedTask] });
  await phone.getEngine().deleteTimer(TIMER_ID);
  expect(getDocumentUris()).toEqual([storedTask.params.imageUri]);
});

test("a failed save keeps the old copy and leaves no new one", async () => {
  phone.store.unwritableKeys.add("timers");
  await expect(phone.saveTimer({ tasks: [pickedTask] })).rejects.toThrow();
  expect(getDocumentUris()).toEqual([storedTask.params.imageUri]);
});

test("an image that left the cache before Save is refused with the cause", async () => {
  phone.files.cachedUris.clear();
  await expect(phone.saveTimer({ tasks: [pickedTask] })).rejects.toThrow(
    "Choose the image again"
  );
});
