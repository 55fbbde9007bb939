import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { getDemoAdmin } from '../../dev/server/adminApp';
import { createParticipant, createUniqueId } from './participants';

export const MEDIA_URL = `http://${LOOPBACK_HOST}:${PORTS.media}/media`;

/** Lesson text as staff paste it, with Windows line ends. */
export const PASTED_MARKDOWN = `# Preparing a first session
A first line, ending in two spaces **inside bold  
text** and then *italic*, ***both***, ~~struck~~ and \`inline code\`.
Read https://school.example.com/library/preparing-a-first-session-with-a-new-client?utm_source=lesson&utm_medium=app, or www.example.com/faq.

1. Before the session
   - Reread your notes
     - The goal
     - The last step
   - Clear the desk
2. During the session

   A second paragraph in the item.

> A quote with a list:
> - one
> - two
>
> > And a reply.

### Timing

| Phase | Minutes | Purpose | A first question | Common mistake |
| --- | ---: | --- | :---: | --- |
| Arrive | 5 | Let the client settle and leave the day behind | How are you arriving? | |
| Aim | 10 | Agree on what the session is for | What would you like to leave with? | Exploring too early |

\`\`\`
Subject: Our first session on Tuesday, and what to bring along to it
Dear client,
\`\`\`

**[![The six phases](${MEDIA_URL}/trail-method.png)](https://school.example.com/method)**

![A missing diagram](${MEDIA_URL}/missing.png)

<div onclick="steal()">Raw <b>HTML</b></div> and a [phone link](tel:123456).

---

#### The end
`.replaceAll('\n', '\r\n');

/**
 * Publishes a course of its own and returns a participant who bought it. `modules` holds one
 * array of lesson fields per module.
 */
export const createCourseParticipant = async (modules, courseFields = {}) => {
  const { firestore } = getDemoAdmin();
  const courseId = createUniqueId('course');
  const batch = firestore.batch();
  const getLessonId = (moduleNumber, lessonNumber) =>
    `${courseId}-m${moduleNumber}-l${lessonNumber}`;

  batch.set(firestore.doc(`courses/${courseId}`), {
    title: 'Team Coaching',
    summary: 'Coach a group as one client, from the first contract to the last review.',
    moduleCount: modules.length,
    contentVersion: 1,
    timeZone: 'Europe/Warsaw',
    ...courseFields,
  });
  modules.forEach((lessons, moduleIndex) => {
    const order = moduleIndex + 1;
    const moduleId = `${courseId}-m${order}`;
    batch.set(firestore.doc(`modules/${moduleId}`), {
      courseId,
      order,
      title: `Working with teams, part ${order}`,
    });
    lessons.forEach((lessonFields, lessonIndex) =>
      batch.set(firestore.doc(`lessons/${getLessonId(order, lessonIndex + 1)}`), {
        courseId,
        moduleId,
        order: lessonIndex + 1,
        title: `Team lesson ${order}.${lessonIndex + 1}`,
        bodyText: 'A short text.',
        durationSec: 900,
        videoUrl: `${MEDIA_URL}/lesson.mp4`,
        attachments: [],
        ...lessonFields,
      })
    );
  });
  await batch.commit();

  const participant = await createParticipant({
    runIdsByCourseId: { [courseId]: createUniqueId('run') },
  });
  return { ...participant, courseId, getLessonId };
};
