import CadenceFormScreen from '../../screens/engage/CadenceFormScreen';
import CadenceScreen from '../../screens/engage/CadenceScreen';
import DoNotEmailScreen from '../../screens/engage/DoNotEmailScreen';
import DraftScreen from '../../screens/engage/DraftScreen';
import EnrolScreen from '../../screens/engage/EnrolScreen';
import MailboxFormScreen from '../../screens/engage/MailboxFormScreen';
import MailboxScreen from '../../screens/engage/MailboxScreen';
import StepScreen from '../../screens/engage/StepScreen';

export const engageRoutes = {
    Draft: DraftScreen,
    Step: StepScreen,
    Cadence: CadenceScreen,
    CadenceForm: CadenceFormScreen,
    Enrol: EnrolScreen,
    Mailbox: MailboxScreen,
    MailboxForm: MailboxFormScreen,
    DoNotEmail: DoNotEmailScreen,
};
