import NoteFormScreen from '../../screens/notes/NoteFormScreen';
import NextStepScreen from '../../screens/pipeline/NextStepScreen';
import OpportunityFormScreen from '../../screens/pipeline/OpportunityFormScreen';
import OpportunityScreen from '../../screens/pipeline/detail/OpportunityScreen';

export const pipelineRoutes = {
    NextStep: NextStepScreen,
    NoteForm: NoteFormScreen,
    Opportunity: OpportunityScreen,
    OpportunityForm: OpportunityFormScreen,
};
