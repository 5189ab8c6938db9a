import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import book from '@/assets/book.json';
import { unavailableBilling } from '@/services/billing/unavailable-billing';
import { createDeviceServices } from '@/services/services';

// `npm run build` requires the address whenever the package has tracks.
const services = createDeviceServices(unavailableBilling, process.env.EXPO_PUBLIC_MEDIA_URL ?? '');

registerRootComponent(() => <App book={book} services={services} />);
