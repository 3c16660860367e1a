import { expect } from '@playwright/test';
import { AppPage } from './app-page';

export class PinPage extends AppPage {
  async typePin(pin: string) {
    for (const digit of pin) await this.pressButton(digit);
  }

  async choosePin(pin: string) {
    await expect(this.getHeading('Choose a PIN')).toBeVisible();
    await this.typePin(pin);
    await this.typePin(pin);
  }

  async lockDevice() {
    await this.openTab('Home');
    await this.pressButton('Lock or switch person');
  }

  async unlockProfile(displayName: string, pin: string) {
    await this.pressButton(displayName);
    await this.typePin(pin);
  }
}
