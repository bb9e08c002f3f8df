import * as v from "valibot";

const FORMAT_VERSION = 1;

export type StoredValue<Item> = {
  items: readonly Item[];
  /** True from the recovery of a damaged value until the user dismisses the notice. */
  wasDamaged: boolean;
};

const versionSchema = v.object({ formatVersion: v.number() });

const envelopeSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  wasDamaged: v.optional(v.boolean(), false),
  items: v.array(v.unknown()),
});

const jsonSchema = v.fallback(v.pipe(v.string(), v.parseJson()), null);

export function serializeStoredValue<Item>({
  items,
  wasDamaged,
}: StoredValue<Item>): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, wasDamaged, items });
}

/**
 * Returns the valid items of `json`. `isIntact` is false when anything was left
 * out. Throws for a later format, which must not be mistaken for damage.
 */
export function parseStoredValue<Item>(
  json: string,
  itemSchema: v.GenericSchema<unknown, Item>
): { value: StoredValue<Item>; isIntact: boolean } {
  const data = v.parse(jsonSchema, json);
  if (v.is(versionSchema, data) && data.formatVersion > FORMAT_VERSION) {
    throw new Error(
      `formatVersion ${data.formatVersion} is later than ${FORMAT_VERSION}`
    );
  }

  const envelope = v.safeParse(envelopeSchema, data);
  if (!envelope.success) {
    return { value: { items: [], wasDamaged: true }, isIntact: false };
  }

  const items = envelope.output.items.flatMap((item) => {
    const result = v.safeParse(itemSchema, item);
    return result.success ? [result.output] : [];
  });
  const isIntact = items.length === envelope.output.items.length;
  const wasDamaged = envelope.output.wasDamaged || !isIntact;
  return { value: { items, wasDamaged }, isIntact };
}
