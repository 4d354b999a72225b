import type {RestField, RestMapping, RestRecordType} from '@trajin/domain';

type JsonObject = Record<string, unknown>;

/** A record under Trajín's field names. An unmapped field is undefined; a mapped field without a value is null. */
export type MappedRecord<Type extends RestRecordType> = Partial<Record<RestField<Type>, unknown>>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** A null `path` selects `source` itself. */
export function getPathValue(source: unknown, path: string | null): unknown {
  let value = source;
  for (const name of path?.split('.') ?? []) {
    value = isJsonObject(value) && Object.hasOwn(value, name) ? value[name] : undefined;
  }
  return value;
}

/** Copies instead of assigning, so that a tenant's path such as `__proto__.x` stays a plain property. */
function addPathValue(target: unknown, [name, ...nestedNames]: string[], value: unknown): JsonObject {
  const siblings = isJsonObject(target) ? target : {};
  return {
    ...siblings,
    [name]: nestedNames.length > 0 ? addPathValue(getPathValue(target, name), nestedNames, value) : value,
  };
}

export function mapFromErp<Type extends RestRecordType>(
  mapping: RestMapping,
  type: Type,
  erpRecord: unknown,
): MappedRecord<Type> {
  const record: JsonObject = {};
  for (const [field, path] of Object.entries(mapping.fields[type])) {
    if (path !== null) {
      record[field] = getPathValue(erpRecord, path) ?? null;
    }
  }
  return record as MappedRecord<Type>;
}

export function mapToErp<Type extends RestRecordType>(
  mapping: RestMapping,
  type: Type,
  record: MappedRecord<Type>,
): JsonObject {
  let erpRecord: JsonObject = {};
  for (const [field, path] of Object.entries(mapping.fields[type])) {
    const value = record[field as RestField<Type>];
    if (path !== null && value !== undefined) {
      erpRecord = addPathValue(erpRecord, path.split('.'), value);
    }
  }
  return erpRecord;
}
