export const FindTeamScreen = (_props: object): null => null;
export const TeamApplicantsScreen = (_props: object): null => null;
export const RecruitPostScreen = (_props: object): null => null;
export const ScoutScreen = (_props: object): null => null;
export const SentOffersScreen = (_props: object): null => null;
export const OfferScreen = (_props: object): null => null;
