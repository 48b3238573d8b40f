import { TOKEN_COOKIE } from "@/server/office/http/cookies";
import { CSRF_FIELD, deriveCsrfToken } from "@/server/office/http/csrf";

/** `undefined` omits a field, and an array repeats it. */
export type FormFields = Record<string, string | number | string[] | File | undefined>;

const ENTITIES: Record<string, string> = {
  amp: "&",
  lt: "<",
  gt: ">",
  quot: '"',
  "#39": "'",
  nbsp: " ",
};

function decodeEntities(markup: string): string {
  return markup.replace(/&([#\w]+);/g, (entity, name) => ENTITIES[name] ?? entity);
}

/** Uses multipart encoding if a field is a file, as a browser does. */
function encodeForm(fields: FormFields): FormData | URLSearchParams {
  const entries = Object.entries(fields).flatMap(([name, values]) =>
    [values ?? []]
      .flat()
      .map((value) => [name, value instanceof File ? value : String(value)] as const),
  );
  if (!entries.some(([, value]) => value instanceof File)) {
    return new URLSearchParams(entries.map(([name, value]) => [name, String(value)]));
  }
  const form = new FormData();
  for (const [name, value] of entries) form.append(name, value);
  return form;
}

async function readResponse(response: Response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  return {
    status: response.status,
    headers: response.headers,
    location: response.headers.get("location") ?? "",
    bytes,
    /** The page's text, without tags and with single spaces. */
    getText: () =>
      decodeEntities(
        bytes
          .toString()
          .replace(/<[^>]*>/g, " ")
          .replace(/\s+/g, " "),
      ),
    getFieldValue: (name: string) =>
      decodeEntities(
        new RegExp(`name="${name}"\\s+value="([^"]*)"`).exec(bytes.toString())?.[1] ?? "",
      ),
  };
}

export type OfficeResponse = Awaited<ReturnType<typeof readResponse>>;
export type OfficeClient = ReturnType<typeof createOfficeClient>;

/** Drives the office's forms over HTTP, as the administrator who holds the office token `token`. */
export function createOfficeClient(
  serverUrl: string,
  token: string,
  extraHeaders: Record<string, string> = {},
) {
  function sendRequest(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { ...extraHeaders, ...init.headers, cookie: `${TOKEN_COOKIE}=${token}` };
    return fetch(serverUrl + path, { redirect: "manual", ...init, headers });
  }

  async function postForm(path: string, fields: FormFields = {}): Promise<OfficeResponse> {
    const body = encodeForm({ [CSRF_FIELD]: deriveCsrfToken(token), ...fields });
    return readResponse(await sendRequest(path, { method: "POST", body }));
  }

  function savePreview(
    listPath: string,
    preview: OfficeResponse,
    choices: FormFields = {},
  ): Promise<OfficeResponse> {
    const fields = {
      csv: preview.getFieldValue("csv"),
      planHash: preview.getFieldValue("planHash"),
    };
    return postForm(`${listPath}/import/save`, { ...fields, ...choices });
  }

  return {
    sendRequest,
    postForm,
    savePreview,
    getPage: async (path: string, init?: RequestInit) =>
      readResponse(await sendRequest(path, init)),
    /** Previews and saves a list. Returns the response of the preview if that was refused. */
    async importList(
      listPath: string,
      list: string | File,
      choices?: FormFields,
    ): Promise<OfficeResponse> {
      const preview = await postForm(
        `${listPath}/import`,
        list instanceof File ? { file: list } : { pastedRows: list },
      );
      return preview.status === 200 ? savePreview(listPath, preview, choices) : preview;
    },
  };
}
