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

interface Operation {
  operationId: string;
  parameters?: { name: string; schema: JsonSchema }[];
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

/** Returns the bounds that types cannot express: by schema and field, or operation and parameter. */
export function extractInputLimits({ paths, components }: OpenApiDocument) {
  const schemas = { ...components.schemas };
  for (const { operationId, parameters = [] } of Object.values(paths).flatMap((operations) =>
    Object.values(operations),
  )) {
    const properties = Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
    schemas[operationId] = { properties };
  }
  return extractSchemaLimits(schemas);
}

function extractSchemaLimits(schemas: Record<string, JsonSchema>): Record<string, object> {
  const limitsByName: Record<string, object> = {};
  for (const [name, schema] of Object.entries(schemas)) {
    // A nullable field is `anyOf: [schema, { type: 'null' }]`.
    const { properties = {}, items, ...keywords } = schema.anyOf?.[0] ?? schema;
    const limits = {
      ...Object.fromEntries(Object.entries(keywords).filter(([key]) => LIMIT_KEYWORDS.has(key))),
      ...extractSchemaLimits(items ? { items } : properties),
    };
    if (Object.keys(limits).length > 0) limitsByName[name] = limits;
  }
  return limitsByName;
}
