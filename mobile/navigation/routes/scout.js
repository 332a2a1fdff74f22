import AddCompanyScreen from '../../screens/scout/AddCompanyScreen';
import CompanyFormScreen from '../../screens/scout/CompanyFormScreen';
import CompanyScreen from '../../screens/scout/CompanyScreen';
import ContactFormScreen from '../../screens/scout/ContactFormScreen';
import ContactScreen from '../../screens/scout/ContactScreen';
import FeedScreen from '../../screens/scout/FeedScreen';
import TargetFormScreen from '../../screens/target/TargetFormScreen';
import TargetScreen from '../../screens/target/TargetScreen';

export const scoutRoutes = {
    AddCompany: AddCompanyScreen,
    Company: CompanyScreen,
    CompanyForm: CompanyFormScreen,
    Contact: ContactScreen,
    ContactForm: ContactFormScreen,
    Feed: FeedScreen,
    Target: TargetScreen,
    TargetForm: TargetFormScreen,
};
