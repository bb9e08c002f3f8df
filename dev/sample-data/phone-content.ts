import type { Contact } from "@/platform/contacts";
import type { FakeApp } from "@test/fakes/fake-apps";
import { createSvgUri } from "./images";

const FIRST_NAMES =
  "Ana Ben Chloé Dmitri Émile Fatima Grace Hiro Inés José Kofi Lena Mateo Noor Olga Priya Quinn Rafael Søren Zoë".split(
    " "
  );
const LAST_NAMES =
  "Almeida Brown Costa Dubois García Ito Kowalski Müller Novak Okafor".split(
    " "
  );
const APP_NAMES =
  "Audiobooks Browser Calculator Calendar Camera Clock Files Maps Music Notes Podcasts Radio Résumé Weather".split(
    " "
  );

/** `?largeLists` fills the pickers with 5,000 contacts and 500 apps. */
const hasLargeLists = new URLSearchParams(location.search).has("largeLists");

/** Returns a number from the 555-01XX range, which is reserved for fiction. */
function createNumber(index: number): string {
  return `+1 ${202 + Math.floor(index / 100)} 555 01${String(index % 100).padStart(2, "0")}`;
}

function createContact(index: number): Contact {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName =
    LAST_NAMES[
      (index * 3 + Math.floor(index / FIRST_NAMES.length)) % LAST_NAMES.length
    ];
  const labels = index % 5 === 1 ? ["Mobile", "Work"] : ["Mobile"];
  return {
    id: String(index),
    name: `${firstName} ${lastName}`,
    numbers: labels.map((label, labelIndex) => ({
      label,
      number: createNumber(index * 2 + labelIndex),
    })),
  };
}

function createApp(index: number): FakeApp {
  const suffix = index < APP_NAMES.length ? "" : ` ${index}`;
  const label = `${APP_NAMES[index % APP_NAMES.length]}${suffix}`;
  const icon =
    `<circle cx="24" cy="24" r="24" fill="hsl(${(index * 47) % 360} 55% 42%)"/>` +
    `<text x="24" y="32" font-family="sans-serif" font-size="22" font-weight="bold" text-anchor="middle" fill="#fff">${label[0]}</text>`;
  return {
    packageName: `org.example.app${index}`,
    label,
    iconUri: createSvgUri(48, 48, icon),
  };
}

export const SAMPLE_CONTACTS = Array.from(
  { length: hasLargeLists ? 5000 : FIRST_NAMES.length },
  (_, index) => createContact(index)
).sort((a, b) => a.name.localeCompare(b.name));

export const SAMPLE_APPS = Array.from(
  { length: hasLargeLists ? 500 : APP_NAMES.length },
  (_, index) => createApp(index)
);

export const SAMPLE_RINGTONES = [
  "Chime",
  "Daybreak",
  "Harbour",
  "Marimba",
  "Pebbles",
].map((label, index) => ({
  label,
  uri: `content://media/internal/audio/media/${index}`,
}));
