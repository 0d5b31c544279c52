/** The part of XMLHttpRequest that axios and react-native-sse use. */
export class FakeXMLHttpRequest {
  static readonly LOADING = 3;
  static readonly DONE = 4;
  /** Set by each test. Called for every request that is sent. */
  static onSend: (request: FakeXMLHttpRequest, body?: string) => void;

  method = '';
  url = '';
  readonly headers: Record<string, string> = {};
  onreadystatechange?: () => void;

  open(method: string, url: string) {
    this.method = method;
    this.url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }

  send(body?: string) {
    FakeXMLHttpRequest.onSend(this, body);
  }

  abort() {}

  receiveResponse(status: number, responseText: string) {
    Object.assign(this, { status, responseText, readyState: FakeXMLHttpRequest.DONE });
    this.onreadystatechange?.();
  }
}
