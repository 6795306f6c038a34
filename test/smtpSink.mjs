// Accepts mail on the port after PORT, and shows it in a web inbox on the port after that.
import { MailDev } from 'maildev';

const apiPort = Number(process.env.PORT ?? 8000);

await new MailDev({
  ip: '127.0.0.1',
  smtp: apiPort + 1,
  webIp: '127.0.0.1',
  web: apiPort + 2,
  hideExtensions: ['STARTTLS'],
  silent: true,
}).start();
