export const LONDON = { id: '2643743', lat: 51.50853, lng: -0.12574, timeZone: 'Europe/London' };
export const SEOUL = { id: '1835848', lat: 37.566, lng: 126.9784, timeZone: 'Asia/Seoul' };
export const LOS_ANGELES = { id: '5368361', lat: 34.05223, lng: -118.24368, timeZone: 'America/Los_Angeles' };
