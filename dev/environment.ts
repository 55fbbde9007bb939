export const DEMO_PROJECT_ID = 'demo-waymark';

/** The emulator ports repeat those in firebase.json. */
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, media: 8090, metro: 8081 };

export const DEMO_PASSWORD = 'waymark-demo';

export const DEMO_EMAILS = {
  oneTraining: 'student@example.com',
  twoTrainings: 'graduate@example.com',
  noTraining: 'visitor@example.com',
  classmate: 'classmate@example.com',
};

export const LOOPBACK_HOST = '127.0.0.1';
