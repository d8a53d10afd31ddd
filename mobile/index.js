import { registerRootComponent } from 'expo';
import App from './App';
import { createPhoneServices } from './services/phone/phoneServices';

const services = createPhoneServices();

function Lineside() {
    return <App services={services} />;
}

registerRootComponent(Lineside);
