import { Linking, Platform } from 'react-native';

import { externalApps } from './externalApps';

describe('externalApps', () => {
  it('dials a phone number without its separators', async () => {
    await externalApps.openPhoneCall('(09) 555-0123');

    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:095550123');
  });

  it('keeps the country code in a text message’s address', async () => {
    await externalApps.openTextMessage('+64 21 123 4567');

    expect(Linking.openURL).toHaveBeenLastCalledWith('sms:+64211234567');
  });

  it('opens the platform’s maps app with the address encoded', async () => {
    const prefix = Platform.select({
      ios: 'https://maps.apple.com/?daddr=',
      android: 'geo:0,0?q=',
    });

    await externalApps.openDirections('1/2 A&B Rd, Ōtara');

    expect(Linking.openURL).toHaveBeenLastCalledWith(`${prefix}1%2F2%20A%26B%20Rd%2C%20%C5%8Ctara`);
  });

  it('opens the app’s page in Settings', async () => {
    await externalApps.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
