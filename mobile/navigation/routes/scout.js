import CompanyScreen from '../../screens/scout/CompanyScreen';
import ContactFormScreen from '../../screens/scout/ContactFormScreen';
import ContactScreen from '../../screens/scout/ContactScreen';

export const scoutRoutes = {
    Company: CompanyScreen,
    Contact: ContactScreen,
    ContactForm: ContactFormScreen,
};
