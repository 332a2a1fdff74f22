import ImportPreviewScreen from '../../screens/transfer/ImportPreviewScreen';
import ImportResultScreen from '../../screens/transfer/ImportResultScreen';
import TransferScreen from '../../screens/transfer/TransferScreen';

export const transferRoutes = {
    Transfer: TransferScreen,
    ImportPreview: ImportPreviewScreen,
    ImportResult: ImportResultScreen,
};
