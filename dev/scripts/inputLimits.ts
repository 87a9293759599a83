const LIMIT_KEYWORDS = new Set([
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
]);

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
}

/** Returns the bounds of each field, by schema name and field name. Types cannot express them. */
export function extractInputLimits(schemas: Record<string, JsonSchema>): Record<string, object> {
  const limitsByName: Record<string, object> = {};
  for (const [name, schema] of Object.entries(schemas)) {
    // A nullable field is `anyOf: [schema, { type: 'null' }]`.
    const { properties = {}, items, ...keywords } = schema.anyOf?.[0] ?? schema;
    const limits = {
      ...Object.fromEntries(Object.entries(keywords).filter(([key]) => LIMIT_KEYWORDS.has(key))),
      ...extractInputLimits(items ? { items } : properties),
    };
    if (Object.keys(limits).length > 0) limitsByName[name] = limits;
  }
  return limitsByName;
}
