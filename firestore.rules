rules_version = '2';

// A document either has one owner, who alone writes it, or only the server writes it.
// Whatever no rule below allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // A deleted account's ID token stays valid for up to an hour, but its profile is gone.
    function hasProfile() {
      return request.auth != null
        && exists(/databases/$(database)/documents/profiles/$(request.auth.uid));
    }

    function isMember(projectId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/projects/$(projectId)/members/$(request.auth.uid));
    }

    function canWriteAs(uid) {
      return isUser(uid) && hasProfile();
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isOptionalId(value) {
      return value == null || isText(value, 128);
    }

    match /profiles/{uid} {
      allow get: if isUser(uid) || (hasProfile() && resource.data.searchable == true);
      allow list: if hasProfile() && resource.data.searchable == true && request.query.limit <= 50;
    }

    match /projects/{projectId} {
      allow read: if request.auth != null && request.auth.uid in resource.data.memberIds;

      match /{collectionName}/{documentId} {
        allow read: if isMember(projectId) && collectionName in [
          'members', 'sections', 'lines', 'lineRevisions', 'versions', 'splitProposals',
          'versionSnapshots', 'moodItems', 'mediaAssets', 'presence'
        ];
      }

      match /presence/{uid} {
        function isCursor(cursor) {
          return hasExactFields(cursor, ['lineId', 'offset'])
            && isText(cursor.lineId, 128)
            && cursor.offset is int && cursor.offset >= 0 && cursor.offset <= 300;
        }

        function isDraftLine(line) {
          return hasExactFields(line, ['id', 'sectionId', 'position', 'text', 'baseRev'])
            && isText(line.id, 128)
            && isText(line.sectionId, 128)
            && isText(line.position, 1000)
            && isText(line.text, 300)
            && line.baseRev is int && line.baseRev >= 0;
        }

        function isPresence(data) {
          return hasExactFields(data, ['id', 'subscriptionId', 'writeCount', 'cursor', 'draftLine'])
            && data.id == uid
            && isText(data.subscriptionId, 128)
            && data.writeCount is int
            && (data.cursor == null || isCursor(data.cursor))
            && (data.draftLine == null || isDraftLine(data.draftLine));
        }

        // Account deletion removes memberships, so this frequent write skips the profile read.
        allow create, update: if isUser(uid) && isMember(projectId) && isPresence(request.resource.data);
        allow delete: if isUser(uid);
      }
    }

    match /invitations/{invitationId} {
      allow read: if isUser(resource.data.toId)
        || isUser(resource.data.fromId)
        || isUser(resource.data.ownerId);
    }

    match /inviteLinks/{linkId} {
      allow read: if isUser(resource.data.fromId) || isUser(resource.data.ownerId);
    }

    match /users/{uid}/blockedProfiles/{profileId} {
      allow create, update: if canWriteAs(uid)
        && hasExactFields(request.resource.data, ['id', 'displayName', 'createdAt'])
        && request.resource.data.id == profileId
        && profileId != uid
        && isText(request.resource.data.displayName, 40)
        && request.resource.data.createdAt is int;
      allow delete: if canWriteAs(uid);
    }

    match /users/{uid} {
      // Rules cannot walk a tree, so the app checks depth and tolerates cycles when reading.
      match /folders/{folderId} {
        function isValidFolder(folder) {
          return hasExactFields(folder, ['id', 'name', 'parentId', 'createdAt', 'deletedAt'])
            && folder.id == folderId
            && isText(folder.name, 100) && folder.name.size() > 0
            && isOptionalId(folder.parentId) && folder.parentId != folderId
            && folder.createdAt is int
            && (folder.deletedAt == null || folder.deletedAt is int);
        }

        allow create, update: if canWriteAs(uid) && isValidFolder(request.resource.data);
      }

      match /ideas/{ideaId} {
        function hasAudioContent(idea) {
          return idea.kind == 'audio' && idea.text == null && idea.title.size() > 0
            && isText(idea.mediaId, 128)
            && idea.durationSeconds is number && idea.durationSeconds >= 0;
        }

        function hasTextContent(idea) {
          return idea.kind == 'text' && idea.mediaId == null && idea.durationSeconds == null
            && isText(idea.text, 20000) && idea.text.size() > 0;
        }

        function isValidIdea(idea) {
          return hasExactFields(idea, [
              'id', 'kind', 'title', 'text', 'mediaId', 'durationSeconds',
              'convertedProjectId', 'createdAt', 'deletedAt'
            ])
            && idea.id == ideaId
            && isText(idea.title, 100)
            && (hasAudioContent(idea) || hasTextContent(idea))
            && isOptionalId(idea.convertedProjectId)
            && idea.createdAt is int
            && (idea.deletedAt == null || idea.deletedAt is int);
        }

        allow create, update: if canWriteAs(uid) && isValidIdea(request.resource.data);
        allow delete: if canWriteAs(uid);
      }

      match /privateNotes/{projectId} {
        function isValidNote(note) {
          return hasExactFields(note, ['id', 'projectTitle', 'body', 'rev', 'updatedAt'])
            && note.id == projectId
            && isText(note.projectTitle, 100)
            && isText(note.body, 20000)
            && note.rev == (resource == null ? 1 : resource.data.rev + 1)
            && note.updatedAt is int;
        }

        allow create, update: if canWriteAs(uid) && isValidNote(request.resource.data);
      }

      // The server reads none of these fields: it checks type and size when it signs an upload.
      match /mediaAssets/{assetId} {
        function isValidAsset(asset) {
          return hasExactFields(asset, [
              'id', 'ownerId', 'projectId', 'name', 'mime', 'byteCount', 'origin',
              'durationSeconds', 'waveform', 'aspectRatio', 'uploadState', 'createdAt'
            ])
            && asset.id == assetId && asset.ownerId == uid && asset.projectId == null
            && isText(asset.name, 100)
            && asset.mime.matches('audio/[a-z0-9]{1,8}')
            && asset.byteCount is int && asset.byteCount > 0 && asset.byteCount <= 100 * 1024 * 1024
            && asset.origin in ['recorded', 'imported']
            && asset.durationSeconds is number
            && (asset.waveform == null || (asset.waveform is list && asset.waveform.size() <= 96))
            && asset.aspectRatio == null
            && asset.uploadState in ['local', 'done']
            && asset.createdAt is int;
        }

        allow create, update: if canWriteAs(uid) && isValidAsset(request.resource.data);
        allow delete: if canWriteAs(uid);
      }

      match /settings/creditDetails {
        function isValidCreditDetails(details) {
          return hasExactFields(details, ['legalName', 'proName', 'ipiNumber', 'publisher'])
            && isText(details.legalName, 100)
            && isText(details.proName, 100)
            && details.ipiNumber.matches('([0-9]{11})?')
            && isText(details.publisher, 100);
        }

        allow create, update: if canWriteAs(uid)
          && hasExactFields(request.resource.data, ['id', 'details'])
          && request.resource.data.id == 'creditDetails'
          && isValidCreditDetails(request.resource.data.details);
      }

      // Rules cannot iterate over a map, so the app limits each line. Only the owner reads them.
      match /translations/{translationId} {
        function isValidTranslation(translation) {
          return hasExactFields(translation, ['id', 'projectId', 'language', 'selectedAt', 'lines'])
            && isText(translation.projectId, 128)
            && translation.language.matches('[a-z]{2,3}(-[A-Za-z0-9]{2,4})?')
            && translation.id == translationId
            && translationId == translation.projectId + '_' + translation.language
            && (translation.selectedAt == null || translation.selectedAt is int)
            && translation.lines is map && translation.lines.size() <= 600;
        }

        allow create, update: if canWriteAs(uid) && isValidTranslation(request.resource.data);
      }

      match /catalogEntries/{projectId} {
        allow create, update: if canWriteAs(uid)
          && hasExactFields(request.resource.data, ['id', 'folderId'])
          && request.resource.data.id == projectId
          && isOptionalId(request.resource.data.folderId);
      }

      match /{collectionName}/{documentId} {
        allow read: if isUser(uid) && collectionName in [
          'folders', 'catalogEntries', 'ideas', 'mediaAssets', 'privateNotes', 'translations',
          'settings', 'blockedProfiles', 'assistantMessages', 'splitAgreements',
          'agreementLyrics', 'rateLimits'
        ];
      }
    }
  }
}
