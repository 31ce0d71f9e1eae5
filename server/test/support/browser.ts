import { type CheerioAPI, load } from 'cheerio';

export interface UploadedFile {
  name: string;
  content: string | Uint8Array;
}

/** Replaces the form's own value of each field. A list checks several boxes. */
export type FieldValues = Record<string, string | string[] | UploadedFile>;

interface PageRequest {
  path: string;
  body?: URLSearchParams | FormData;
  headers?: Record<string, string>;
}

/** Follows links and submits forms as a browser without JavaScript does, and keeps one cookie. */
export class Browser {
  cookie = '';

  constructor(private readonly origin: string) {}

  /** Follows no redirect. */
  async send({ path, body, headers }: PageRequest): Promise<Response> {
    const response = await fetch(new URL(path, this.origin), {
      method: body ? 'POST' : 'GET',
      body,
      redirect: 'manual',
      headers: { Cookie: this.cookie, 'Sec-Fetch-Site': 'same-origin', ...headers },
    });
    this.cookie = response.headers.get('Set-Cookie')?.split(';')[0] ?? this.cookie;
    return response;
  }

  async load(request: PageRequest): Promise<Page> {
    const response = await this.send(request);
    const html = await response.text();
    const location = response.headers.get('Location');
    return location ? this.open(location) : new Page(this, request.path, response, load(html));
  }

  open(path: string): Promise<Page> {
    return this.load({ path });
  }
}

class Page {
  constructor(
    readonly browser: Browser,
    readonly path: string,
    readonly response: Response,
    readonly query: CheerioAPI,
  ) {}

  get title() {
    return this.getText('h1');
  }

  get text() {
    return this.getText('main');
  }

  /** The text of each row of the page's tables. */
  get rows() {
    return this.listTexts('tbody tr');
  }

  getText(selector: string): string {
    return this.listTexts(selector).join(' ');
  }

  listTexts(selector: string): string[] {
    const elements = this.query(selector).toArray();
    return elements.map((element) => this.query(element).text().replace(/\s+/g, ' '));
  }

  getError(fieldName: string): string {
    return this.getText(`#${fieldName}-error`);
  }

  getHref(label: string): string {
    return this.findByLabel('a', label).attr('href');
  }

  follow(label: string): Promise<Page> {
    return this.browser.open(this.getHref(label));
  }

  /** The request that pressing the button `label` sends. It can be sent more than once. */
  createRequest(label: string, values: FieldValues = {}): PageRequest {
    const button = this.findByLabel('button', label);
    const form = button.closest('form');
    const body = form.attr('enctype') ? new FormData() : new URLSearchParams();
    for (const { name, value } of form.serializeArray()) {
      if (!(name in values)) body.append(name, value);
    }
    if (button.attr('name')) body.append(button.attr('name'), button.attr('value'));
    for (const [name, value] of Object.entries(values)) {
      if (form.find(`[name="${name}"]`).length === 0) throw new Error(`No field is named ${name}.`);
      for (const item of [value].flat()) {
        body.append(name, typeof item === 'string' ? item : new File([item.content], item.name));
      }
    }
    return { path: form.attr('action'), body };
  }

  submit(label: string, values?: FieldValues): Promise<Page> {
    return this.browser.load(this.createRequest(label, values));
  }

  private findByLabel(tagName: string, label: string) {
    const matches = this.query(tagName).filter((_, element) =>
      this.query(element).text().startsWith(label),
    );
    if (matches.length === 0)
      throw new Error(`No <${tagName}> starts with "${label}": ${this.text}`);
    return matches.first();
  }
}
