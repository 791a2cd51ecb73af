import { showBanner } from './showBanner';

export class FakeExternalApps {
  /** @type {{ method: string, argument?: string }[]} */
  calls = [];

  openPhoneCall = async (phone) => this.recordCall('openPhoneCall', 'Phone', phone);

  openTextMessage = async (phone) => this.recordCall('openTextMessage', 'Messages', phone);

  openDirections = async (address) => this.recordCall('openDirections', 'Maps', address);

  openWebPage = async (url) => this.recordCall('openWebPage', 'the browser', url);

  openSettings = async () => this.recordCall('openSettings', 'Settings');

  recordCall(method, appName, argument) {
    this.calls.push({ method, argument });
    showBanner({ title: `On a phone, this opens ${appName}`, body: argument });
  }
}
