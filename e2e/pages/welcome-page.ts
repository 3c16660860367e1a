import { AppPage } from './app-page';
import { HomePage } from './home-page';

export class WelcomePage extends AppPage {
  async submitCredentials(email: string, password: string) {
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  async signIn(email: string, password: string) {
    await this.submitCredentials(email, password);
    await new HomePage(this.page).waitUntilShown();
  }

  async submitCode(code: string) {
    await this.pressButton('I have a code');
    await this.fillField('Code', code);
    await this.pressButton('Join');
  }

  async joinWithCard(code: string) {
    await this.submitCode(code);
    await new HomePage(this.page).waitUntilShown();
  }

  async registerOrganisation(form: {
    name: string;
    country: string;
    email: string;
    password: string;
  }) {
    await this.pressButton('Register organisation');
    await this.fillField('Organisation name', form.name);
    await this.selectOption('Country', form.country);
    await this.fillField('Email', form.email);
    await this.fillField('New password', form.password);
    await this.pressButton('Register');
  }
}
