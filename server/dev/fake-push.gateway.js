/** A PushGateway that records sends in memory, and rejects them while `shouldFail` is set. */
export class FakePushGateway {
  sentMessages = [];
  shouldFail = false;

  async send(token, title, body, data) {
    if (this.shouldFail) {
      throw new Error('FakePushGateway has shouldFail=true');
    }
    this.sentMessages.push({ token, title, body, data });
  }
}
