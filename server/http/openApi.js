import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { errorReply } from "../routes/shapes.js";

function describeRoute({ schema, route, ...rest }) {
  const access = route.config?.access;
  const described = {
    ...schema,
    hide: !access,
    description: `Access: ${access}`,
    security: access === "public" ? [] : [{ session: [] }],
    response: { ...schema?.response, "4xx": errorReply },
  };
  return jsonSchemaTransform({ ...rest, route, schema: described });
}

export const OPEN_API_OPTIONS = {
  openapi: {
    openapi: "3.1.0",
    info: { title: "Ninthpan", version: "1" },
    components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
  },
  transform: describeRoute,
};
