import BrandVoiceScreen from '../../screens/studio/BrandVoiceScreen';
import DocumentFormScreen from '../../screens/studio/DocumentFormScreen';
import DocumentScreen from '../../screens/studio/DocumentScreen';
import GenerateScreen from '../../screens/studio/GenerateScreen';
import StudioScreen from '../../screens/studio/StudioScreen';

export const studioRoutes = {
    Studio: StudioScreen,
    Document: DocumentScreen,
    DocumentForm: DocumentFormScreen,
    Generate: GenerateScreen,
    BrandVoice: BrandVoiceScreen,
};
