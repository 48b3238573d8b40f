import type { SwaggerOptions } from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

import { refusalSchema } from "@/contract/refusals";

export const REFUSAL_RESPONSES = { "4xx": refusalSchema, "5xx": refusalSchema };
export const emptyResponseSchema = z.null().describe("No body");

export const OPENAPI_OPTIONS: SwaggerOptions = {
  openapi: {
    openapi: "3.1.0",
    info: { title: "Sheaf API", version: "1" },
    components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    security: [{ bearerToken: [] }],
  },
  transform: jsonSchemaTransform,
};
