openapi: 3.0.3
info:
  title: Siang API
  version: 1.0.0
paths:
  /auth/account:
    get:
      operationId: getAccount
      description: The account that the token belongs to.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
    delete:
      operationId: deleteAccount
      description: Deletes the account and its token.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/code:
    post:
      operationId: sendCode
      description: Emails a six-digit code. The reply is the same with or without
        an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - {}
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeSent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/logout:
    post:
      operationId: revokeToken
      description: Signs the account out on every device.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchanges a code for a token, creating the account on the first
        sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /dictionary:
    get:
      operationId: getDictionaryEntry
      description: Every sense of a lemma, with example lines from published lessons.
      parameters:
      - in: query
        name: lemmaId
        schema:
          type: string
          maxLength: 255
          minLength: 1
        required: true
      tags:
      - dictionary
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DictionaryEntry'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: 'Liveness: answers without PostgreSQL and Redis.'
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /lessons:
    get:
      operationId: listLessons
      description: The published lessons.
      tags:
      - lessons
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Lesson'
          description: ''
        '304':
          description: No response body
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
  /lessons/{id}/transcript:
    get:
      operationId: getTranscript
      description: The lines of a published lesson and the lemmas that they use.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
          description: ''
        '304':
          description: No response body
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
components:
  schemas:
    Account:
      type: object
      properties:
        uid:
          type: string
          format: uuid
        email:
          type: string
      required:
      - email
      - uid
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ApiErrorCode'
        message:
          type: string
      required:
      - code
      - message
    ApiErrorCode:
      enum:
      - invalid_request
      - wrong_code
      - expired_code
      - too_many_attempts
      - not_authenticated
      - not_found
      - method_not_allowed
      - throttled
      - server_error
      - unavailable
      type: string
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    CodeSent:
      type: object
      properties:
        resendAfterSec:
          type: integer
      required:
      - resendAfterSec
    DictionaryEntry:
      type: object
      properties:
        lemmaId:
          type: string
        senses:
          type: array
          items:
            $ref: '#/components/schemas/DictionarySense'
        classifiers:
          type: array
          items:
            type: string
        examples:
          type: array
          items:
            $ref: '#/components/schemas/DictionaryExample'
        credit:
          type: string
      required:
      - classifiers
      - credit
      - examples
      - lemmaId
      - senses
    DictionaryExample:
      type: object
      properties:
        lessonId:
          type: string
          format: uuid
        lessonTitle:
          type: string
        thai:
          type: string
        romanisation:
          type: string
        english:
          type: string
      required:
      - english
      - lessonId
      - lessonTitle
      - romanisation
      - thai
    DictionarySense:
      type: object
      properties:
        pos:
          type: string
        meaning:
          type: string
      required:
      - meaning
      - pos
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    Lemma:
      type: object
      properties:
        id:
          type: string
        thai:
          type: string
        romanisation:
          type: string
        tones:
          type: array
          items:
            $ref: '#/components/schemas/Tone'
          description: One tone per syllable.
        pos:
          type: string
          description: The part of speech of the first meaning.
        meanings:
          type: array
          items:
            type: string
        meaningPos:
          type: array
          items:
            type: string
          description: The part of speech of each meaning.
      required:
      - id
      - meaningPos
      - meanings
      - pos
      - romanisation
      - thai
      - tones
    Lesson:
      type: object
      properties:
        id:
          type: string
          format: uuid
        videoId:
          type: string
        title:
          type: string
        topic:
          type: string
        level:
          $ref: '#/components/schemas/Level'
        seriesId:
          type: string
          format: uuid
          nullable: true
        part:
          type: integer
          nullable: true
        partCount:
          type: integer
          nullable: true
          description: The series' highest published part.
        durationSec:
          type: integer
        isPreview:
          type: boolean
        transcriptVersion:
          type: integer
        coverUrl:
          type: string
          format: uri
          nullable: true
        coverWord:
          type: string
        creatorName:
          type: string
        creatorUrl:
          type: string
          description: May be empty.
      required:
      - coverUrl
      - coverWord
      - creatorName
      - creatorUrl
      - durationSec
      - id
      - isPreview
      - level
      - part
      - partCount
      - seriesId
      - title
      - topic
      - transcriptVersion
      - videoId
    Level:
      enum:
      - beginner
      - intermediate
      - advanced
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - token
    Token:
      type: object
      properties:
        text:
          type: string
        lemmaId:
          type: string
          nullable: true
        startChar:
          type: integer
          description: A UTF-16 offset.
        endChar:
          type: integer
          description: A UTF-16 offset, exclusive.
        meaningIndex:
          type: integer
          description: The index of the lemma's meaning that fits the line.
      required:
      - endChar
      - lemmaId
      - meaningIndex
      - startChar
      - text
    Tone:
      enum:
      - mid
      - low
      - falling
      - high
      - rising
      type: string
    Transcript:
      type: object
      properties:
        lessonId:
          type: string
          format: uuid
        transcriptVersion:
          type: integer
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptLine'
        lemmas:
          type: array
          items:
            $ref: '#/components/schemas/Lemma'
      required:
      - lemmas
      - lessonId
      - lines
      - transcriptVersion
    TranscriptLine:
      type: object
      properties:
        lessonId:
          type: string
          format: uuid
        index:
          type: integer
        startMs:
          type: integer
        endMs:
          type: integer
        thai:
          type: string
        romanisation:
          type: string
        english:
          type: string
        tokens:
          type: array
          items:
            $ref: '#/components/schemas/Token'
      required:
      - endMs
      - english
      - index
      - lessonId
      - romanisation
      - startMs
      - thai
      - tokens
    VerifyRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        code:
          type: string
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
