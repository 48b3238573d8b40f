import { once } from "node:events";
import { request as createRequest } from "node:http";
import { json } from "node:stream/consumers";

/** Sends the first half of `form`, and leaves it to the caller to finish or abort the request. */
export async function startPartialUpload(
  url: string,
  form: FormData,
  headers: Record<string, string>,
) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const halfLength = Math.floor(body.length / 2);
  const request = createRequest(url, {
    method: "POST",
    headers: {
      "content-type": encoded.headers.get("content-type")!,
      "content-length": body.length,
      ...headers,
    },
  });
  const response = once(request, "response").then(async ([message]) => ({
    status: message.statusCode,
    body: await json(message),
  }));
  request.write(body.subarray(0, halfLength));

  return {
    response,
    finish() {
      request.end(body.subarray(halfLength));
      return response;
    },
    abort() {
      response.catch(() => {});
      request.destroy();
    },
  };
}
