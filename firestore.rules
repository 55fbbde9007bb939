rules_version = '2';

// docs/data-contract.md describes each path. A path without a rule is closed to clients; that
// includes purchases/{uid} and rankings/{runId}/scores/{uid}.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // Fails, and so denies the request, when the user has no purchases document.
    function getRunIdsByCourseId() {
      return get(/databases/$(database)/documents/purchases/$(request.auth.uid))
        .data.runIdsByCourseId;
    }

    // Sign-in alone grants no content, because Firebase's sign-up endpoint is public by default.
    function hasAnyPurchase() {
      return isSignedIn() && getRunIdsByCourseId().keys().size() > 0;
    }

    function hasPurchasedCourse(courseId) {
      return isSignedIn() && courseId in getRunIdsByCourseId().keys();
    }

    function isRunMember(runId) {
      return isSignedIn() && runId in getRunIdsByCourseId().values();
    }

    function hasPurchasedLesson(lessonId) {
      return hasPurchasedCourse(
        get(/databases/$(database)/documents/lessons/$(lessonId)).data.courseId
      );
    }

    function isVisibilityChange(changedKeys) {
      return changedKeys.hasOnly(['hiddenFromRanking'])
        && request.resource.data.hiddenFromRanking is bool;
    }

    function isValidProgress(row) {
      return row.keys().hasOnly(['positionSec', 'completed', 'updatedAt'])
        && row.positionSec is int
        && row.positionSec >= 0
        && row.completed is bool
        && row.updatedAt is timestamp
        && row.updatedAt <= request.time + duration.value(5, 'm');
    }

    // Times are compared in whole milliseconds, because JavaScript clients drop the microseconds.
    // A stored row without a valid updatedAt can be replaced, or it could never be repaired.
    function isMonotonicProgress(storedRow, row) {
      let storedTime = storedRow.get('updatedAt', null);
      return (!(storedTime is timestamp) || row.updatedAt.toMillis() >= storedTime.toMillis())
        && (row.completed || storedRow.get('completed', false) != true);
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create: if isOwner(uid) && isVisibilityChange(request.resource.data.keys());
      allow update: if isOwner(uid)
        && isVisibilityChange(request.resource.data.diff(resource.data).affectedKeys());

      match /progress/{lessonId} {
        allow read: if isOwner(uid);
        allow create: if isOwner(uid)
          && isValidProgress(request.resource.data)
          && hasPurchasedLesson(lessonId);
        allow update: if isOwner(uid)
          && isValidProgress(request.resource.data)
          && isMonotonicProgress(resource.data, request.resource.data)
          && hasPurchasedLesson(lessonId);
      }
    }

    match /courses/{courseId} {
      allow get: if hasPurchasedCourse(courseId);
    }

    match /modules/{moduleId} {
      allow read: if hasPurchasedCourse(resource.data.courseId);
    }

    match /lessons/{lessonId} {
      allow read: if hasPurchasedCourse(resource.data.courseId);
    }

    match /events/{eventId} {
      allow read: if isRunMember(resource.data.runId);
    }

    match /prompts/{promptId} {
      allow read: if hasAnyPurchase();
    }

    match /methodPhases/{phaseId} {
      allow read: if hasAnyPurchase();
    }

    match /podcastEpisodes/{episodeId} {
      allow read: if hasAnyPurchase();
    }

    match /rankings/{runId} {
      allow get: if isRunMember(runId);
    }
  }
}
