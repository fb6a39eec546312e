openapi: 3.1.0
info:
  title: Evenbill API
  version: 1.0.0
paths:
  /healthz:
    get:
      operationId: getHealth
      description: Report that the process is serving and the database answers.
      tags:
      - healthz
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /v1/devices:
    post:
      operationId: createDevice
      description: Create an anonymous device. Its token is returned only once.
      tags:
      - v1
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceToken'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`too_many_devices`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /v1/entitlement:
    get:
      operationId: getEntitlement
      description: Return the device's subscription status and run counts.
      tags:
      - v1
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
  /v1/purchases:
    post:
      operationId: createPurchase
      description: Verify the store receipt of a purchase or a restore.
      tags:
      - v1
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`, `invalid_receipt`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '411':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`length_required`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`purchases_unavailable`, `service_unavailable`'
  /v1/runs:
    post:
      operationId: createRun
      description: Run a tool and stream its answer. Only a run that ends in `done`
        is counted.
      parameters:
      - in: header
        name: X-Time-Zone
        schema:
          type: string
        description: IANA zone whose midnight ends the quota day. The default is UTC.
      tags:
      - v1
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RunRequest'
      security:
      - deviceToken: []
      responses:
        '200':
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/RunEvent'
          description: Any number of `delta` events, then one `done` or `error` event.
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_request`, `input_too_long`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`invalid_token`'
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`premium_required`'
        '411':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`length_required`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`daily_limit_reached`, `too_many_concurrent_runs`, `too_many_aborted_runs`,
            `too_many_failed_runs`, `free_runs_paused`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: '`service_unavailable`'
components:
  schemas:
    AppealAnswer:
      type: object
      properties:
        question:
          enum:
          - authorization_history
          - clinician_opinion
          - daily_impact
          - disagreement
          - emergency_advice
          - enrollment_history
          - filing_history
          - limit_applied
          - network_search
          - other_coverage
          - plan_wording
          - provider_choice
          - provider_response
          - separate_service
          - symptoms
          - treatment_history
          - visit_purpose
          type: string
        answer:
          type: string
          minLength: 1
          maxLength: 60000
      required:
      - answer
      - question
    AppealDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/AppealOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - appeal
          type: string
      required:
      - entitlement
      - result
      - tool
    AppealInput:
      type: object
      description: The facts of a denial. The app assembles the letter; the model
        writes only its argument.
      properties:
        reason:
          enum:
          - medical_necessity
          - prior_authorization
          - out_of_network
          - emergency
          - experimental
          - coding
          - timely_filing
          - duplicate
          - excluded
          - coordination_of_benefits
          - step_therapy
          - preventive
          - parity
          - eligibility
          - other
          type: string
        coverageSource:
          enum:
          - employer
          - individual
          - medicare_advantage
          - part_d
          - original_medicare
          - medicaid
          - other
          type: string
        stage:
          enum:
          - first
          - second
          - external
          type: string
        careStatus:
          enum:
          - received
          - waiting
          - ending
          - urgent
          type: string
        patient:
          enum:
          - self
          - child
          - other
          type: string
        service:
          type: string
          minLength: 1
          maxLength: 60000
        amountCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        noticeText:
          type: string
          minLength: 1
          maxLength: 60000
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AppealAnswer'
          maxItems: 6
      required:
      - answers
      - careStatus
      - coverageSource
      - patient
      - reason
      - stage
    AppealOutput:
      type: object
      properties:
        suggestedCodes:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedCode'
          maxItems: 6
        evidenceTips:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          description: Evidence that would strengthen this appeal, addressed to the
            reader.
          maxItems: 3
      required:
      - evidenceTips
      - suggestedCodes
    AppealRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/AppealInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - appeal
          type: string
      required:
      - inputs
      - tool
    CoverageDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/CoverageOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - coverage
          type: string
      required:
      - entitlement
      - result
      - tool
    CoverageInput:
      type: object
      properties:
        procedure:
          type: string
          minLength: 3
          maxLength: 60000
        category:
          enum:
          - primary_care
          - specialist
          - mental_health
          - urgent_care
          - emergency
          - ambulance
          - lab
          - xray
          - imaging
          - rehabilitation
          - outpatient_surgery
          - hospital_stay
          - generic_drug
          - brand_drug
          - equipment
          - other
          type: string
        network:
          enum:
          - in
          - out
          - unknown
          type: string
        careSetting:
          enum:
          - office
          - telehealth
          - freestanding_center
          - surgery_center
          - hospital_outpatient
          - hospital_inpatient
          - emergency_room
          type: string
        rule:
          type: string
          minLength: 1
          maxLength: 60000
        calculation:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60000
          maxItems: 10
        warnings:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60000
          maxItems: 15
      required:
      - calculation
      - category
      - network
      - procedure
      - rule
      - warnings
    CoverageOutput:
      type: object
      properties:
        priceRange:
          allOf:
          - $ref: '#/components/schemas/MarketRange'
          description: Omit only when the procedure is not a health service.
        suggestedCodes:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedCode'
          maxItems: 5
      required:
      - suggestedCodes
    CoverageRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/CoverageInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - coverage
          type: string
      required:
      - inputs
      - tool
    DeltaEvent:
      type: object
      properties:
        text:
          type: string
          minLength: 1
      required:
      - text
    DeviceToken:
      type: object
      properties:
        token:
          type: string
          minLength: 1
      required:
      - token
    DoneEvent:
      oneOf:
      - $ref: '#/components/schemas/CoverageDoneEvent'
      - $ref: '#/components/schemas/AppealDoneEvent'
      - $ref: '#/components/schemas/EnrollmentDoneEvent'
      - $ref: '#/components/schemas/EobDoneEvent'
      - $ref: '#/components/schemas/NegotiatorDoneEvent'
      - $ref: '#/components/schemas/EstimatorDoneEvent'
      - $ref: '#/components/schemas/PrescriptionDoneEvent'
      - $ref: '#/components/schemas/MentalHealthDoneEvent'
      - $ref: '#/components/schemas/YearEndDoneEvent'
      discriminator:
        propertyName: tool
        mapping:
          coverage: '#/components/schemas/CoverageDoneEvent'
          appeal: '#/components/schemas/AppealDoneEvent'
          enrollment: '#/components/schemas/EnrollmentDoneEvent'
          eob: '#/components/schemas/EobDoneEvent'
          negotiator: '#/components/schemas/NegotiatorDoneEvent'
          estimator: '#/components/schemas/EstimatorDoneEvent'
          prescription: '#/components/schemas/PrescriptionDoneEvent'
          mental_health: '#/components/schemas/MentalHealthDoneEvent'
          year_end: '#/components/schemas/YearEndDoneEvent'
    EnrollmentCandidate:
      type: object
      description: One plan's terms and the totals that the app calculated for it.
      properties:
        letter:
          enum:
          - A
          - B
          - C
          - D
          type: string
        type:
          enum:
          - hmo
          - ppo
          - epo
          - hdhp
          - other
          type: string
        annualPremiumCents:
          type: integer
          maximum: 1000000000000000
          minimum: -1000000000000000
          format: int64
        deductibleCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        oopMaxCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        coinsurancePct:
          type: integer
          maximum: 100
          minimum: 0
        familyLimits:
          enum:
          - none
          - embedded
          - aggregate
          type: string
        hasCopays:
          type: boolean
        isHsaEligible:
          type: boolean
        employerHsaCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        healthyTotalCents:
          type: integer
          maximum: 1000000000000000
          minimum: -1000000000000000
          format: int64
        expectedTotalCents:
          type: integer
          maximum: 1000000000000000
          minimum: -1000000000000000
          format: int64
        worstTotalCents:
          type: integer
          maximum: 1000000000000000
          minimum: -1000000000000000
          format: int64
        earlyCashCents:
          type: integer
          maximum: 1000000000000000
          minimum: -1000000000000000
          format: int64
        isNeverCheapest:
          type: boolean
      required:
      - annualPremiumCents
      - coinsurancePct
      - deductibleCents
      - earlyCashCents
      - employerHsaCents
      - expectedTotalCents
      - familyLimits
      - hasCopays
      - healthyTotalCents
      - isHsaEligible
      - isNeverCheapest
      - letter
      - oopMaxCents
      - type
      - worstTotalCents
    EnrollmentDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/EnrollmentOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - enrollment
          type: string
      required:
      - entitlement
      - result
      - tool
    EnrollmentInput:
      type: object
      properties:
        year:
          type: integer
          maximum: 2100
          minimum: 2000
        memberCount:
          type: integer
          maximum: 10
          minimum: 1
        expectedCareCents:
          type: integer
          maximum: 1000000000000000
          minimum: -1000000000000000
          format: int64
        careKinds:
          type: string
          maxLength: 60000
        plans:
          type: array
          items:
            $ref: '#/components/schemas/EnrollmentCandidate'
          maxItems: 4
          minItems: 2
        lowestCostPlan:
          enum:
          - A
          - B
          - C
          - D
          type: string
        isTie:
          type: boolean
        recommendation:
          type: string
          minLength: 1
          maxLength: 60000
        includesTaxSavings:
          type: boolean
      required:
      - careKinds
      - expectedCareCents
      - includesTaxSavings
      - isTie
      - lowestCostPlan
      - memberCount
      - plans
      - recommendation
      - year
    EnrollmentOutput:
      type: object
      properties:
        lowestCostPlan:
          enum:
          - A
          - B
          - C
          - D
          type: string
          description: Copied from the inputs.
        tradeoffs:
          type: array
          items:
            $ref: '#/components/schemas/EnrollmentTradeoff'
          description: Exactly one for each plan.
          maxItems: 4
        questions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 160
          description: To ask the benefits office or insurer.
          maxItems: 3
      required:
      - lowestCostPlan
      - questions
      - tradeoffs
    EnrollmentRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/EnrollmentInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - enrollment
          type: string
      required:
      - inputs
      - tool
    EnrollmentTradeoff:
      type: object
      properties:
        letter:
          enum:
          - A
          - B
          - C
          - D
          type: string
        strength:
          type: string
          minLength: 1
          description: 'One sentence: what this plan does best for the reader.'
          maxLength: 200
        drawback:
          type: string
          minLength: 1
          description: 'One sentence: what the reader gives up with it.'
          maxLength: 200
      required:
      - drawback
      - letter
      - strength
    Entitlement:
      type: object
      properties:
        premium:
          type: boolean
        expiresAt:
          type:
          - string
          - 'null'
          format: date-time
          description: In the past once the subscription has lapsed.
        runsToday:
          type: integer
          minimum: 0
        freeRunsUsed:
          type: integer
          maximum: 3
          minimum: 0
      required:
      - expiresAt
      - freeRunsUsed
      - premium
      - runsToday
    EobDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/EobOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - eob
          type: string
      required:
      - entitlement
      - result
      - tool
    EobInput:
      type: object
      properties:
        documentText:
          type: string
          minLength: 1
          maxLength: 60000
        parsedLines:
          type: array
          items:
            $ref: '#/components/schemas/EobParsedLine'
          maxItems: 200
        youOweCents:
          type: integer
          maximum: 1000000000000000
          minimum: -1000000000000000
          format: int64
        findings:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60000
          maxItems: 20
      required:
      - documentText
      - findings
      - parsedLines
    EobLine:
      type: object
      description: A service line as printed. Amounts are negative on a reversal.
      properties:
        billedCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        allowedCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        planPaidCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        youOweCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        parsedIndex:
          type: integer
          maximum: 199
          minimum: 0
          description: The zero-based index in inputs.parsedLines. Omit for a line
            that is not there.
        code:
          type: string
          minLength: 1
          maxLength: 20
        description:
          type: string
          minLength: 1
          description: The service in plain words.
          maxLength: 120
        serviceDate:
          type: string
          format: date
        isDenied:
          type: boolean
      required:
      - description
      - isDenied
    EobOutput:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/EobLine'
          maxItems: 200
        youOweCents:
          type: integer
          maximum: 1000000000
          minimum: 0
          description: The total that the reader owes.
        deductibleCents:
          type: integer
          maximum: 1000000000
          minimum: 0
          description: The part of this claim applied to the deductible.
        remarks:
          type: array
          items:
            $ref: '#/components/schemas/EobRemark'
          maxItems: 20
        nextSteps:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 200
          maxItems: 4
      required:
      - lines
      - nextSteps
      - remarks
    EobParsedLine:
      type: object
      description: A service line that the app has read. Amounts are negative on a
        reversal.
      properties:
        billedCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        allowedCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        planPaidCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
        youOweCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
    EobRemark:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          description: Exactly as printed.
          maxLength: 12
        meaning:
          type: string
          minLength: 1
          description: The document's own explanation, in plain words.
          maxLength: 240
      required:
      - code
      - meaning
    EobRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/EobInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - eob
          type: string
      required:
      - inputs
      - tool
    ErrorCode:
      type: string
      enum:
      - invalid_request
      - input_too_long
      - invalid_receipt
      - invalid_token
      - premium_required
      - not_found
      - method_not_allowed
      - length_required
      - request_too_large
      - unsupported_media_type
      - daily_limit_reached
      - too_many_concurrent_runs
      - too_many_aborted_runs
      - too_many_failed_runs
      - too_many_devices
      - free_runs_paused
      - server_error
      - service_unavailable
      - purchases_unavailable
      - provider_unavailable
      - provider_timeout
      - provider_refused
      - output_limit_reached
      - invalid_output
    ErrorDetail:
      type: object
      properties:
        code:
          allOf:
          - $ref: '#/components/schemas/ErrorCode'
          minLength: 1
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
    ErrorEvent:
      type: object
      properties:
        code:
          allOf:
          - $ref: '#/components/schemas/ErrorCode'
          minLength: 1
      required:
      - code
    ErrorResponse:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/ErrorDetail'
      required:
      - error
    EstimatorDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/EstimatorOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - estimator
          type: string
      required:
      - entitlement
      - result
      - tool
    EstimatorInput:
      type: object
      properties:
        procedure:
          type: string
          minLength: 3
          maxLength: 60000
        category:
          enum:
          - primary_care
          - specialist
          - mental_health
          - urgent_care
          - emergency
          - ambulance
          - lab
          - xray
          - imaging
          - rehabilitation
          - outpatient_surgery
          - hospital_stay
          - generic_drug
          - brand_drug
          - equipment
          - other
          type: string
        zip:
          type: string
          minLength: 1
          description: Five digits, or a placeholder if the user hid them in the preview.
          maxLength: 40
          pattern: ^([0-9]{5}|\[[A-Z_]+_[0-9]+\])$
        coverageSource:
          enum:
          - employer
          - individual
          - medicare_advantage
          - part_d
          - original_medicare
          - medicaid
          - other
          type: string
      required:
      - category
      - procedure
      - zip
    EstimatorOutput:
      type: object
      properties:
        priceRange:
          allOf:
          - $ref: '#/components/schemas/MarketRange'
          description: Omit only when the procedure is not a health service.
        settingPrices:
          type: array
          items:
            $ref: '#/components/schemas/EstimatorSettingPrice'
          maxItems: 4
        includedItems:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 4
        extraItems:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 100
          maxItems: 4
        suggestedCodes:
          type: array
          items:
            $ref: '#/components/schemas/SuggestedCode'
          maxItems: 5
      required:
      - extraItems
      - includedItems
      - settingPrices
      - suggestedCodes
    EstimatorRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/EstimatorInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - estimator
          type: string
      required:
      - inputs
      - tool
    EstimatorSettingPrice:
      type: object
      description: The price at one kind of place. It has no text field, so it cannot
        name a provider.
      properties:
        careSetting:
          enum:
          - office
          - telehealth
          - freestanding_center
          - surgery_center
          - hospital_outpatient
          - hospital_inpatient
          - emergency_room
          type: string
        priceRange:
          $ref: '#/components/schemas/MarketRange'
      required:
      - careSetting
      - priceRange
    FieldError:
      type: object
      properties:
        path:
          type: string
          description: Such as `inputs.lines.0.code`.
        code:
          type: string
          minLength: 1
          description: Such as `required` or `max_length`.
      required:
      - code
      - path
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
        database:
          enum:
          - ok
          type: string
      required:
      - database
      - status
    MarketRange:
      type: object
      description: The estimated total price in cents, where 0 < lowCents <= typicalCents
        <= highCents.
      properties:
        lowCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        typicalCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        highCents:
          type: integer
          maximum: 1000000000
          minimum: 0
      required:
      - highCents
      - lowCents
      - typicalCents
    MentalHealthDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/MentalHealthOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - mental_health
          type: string
      required:
      - entitlement
      - result
      - tool
    MentalHealthInput:
      type: object
      properties:
        question:
          type: string
          minLength: 3
          maxLength: 60000
        calculation:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60000
          maxItems: 10
        rights:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60000
          maxItems: 10
      required:
      - calculation
      - question
      - rights
    MentalHealthOutput:
      type: object
      properties:
        shortAnswer:
          type: string
          minLength: 1
          description: The answer in one sentence, without an amount.
          maxLength: 140
        insurerQuestions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 160
          maxItems: 4
        isCrisis:
          type: boolean
          description: True if the question suggests that someone may be in danger.
      required:
      - insurerQuestions
      - isCrisis
      - shortAnswer
    MentalHealthRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/MentalHealthInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - mental_health
          type: string
      required:
      - inputs
      - tool
    NegotiatorConcern:
      type: object
      properties:
        lineIndex:
          type: integer
          maximum: 199
          minimum: 0
          description: The zero-based index in inputs.lines.
        reason:
          type: string
          minLength: 1
          maxLength: 240
        fairPriceCents:
          type: integer
          maximum: 1000000000
          minimum: 1
          description: An estimated cash price for all units of the line.
      required:
      - lineIndex
      - reason
    NegotiatorDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/NegotiatorOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - negotiator
          type: string
      required:
      - entitlement
      - result
      - tool
    NegotiatorInput:
      type: object
      properties:
        careSetting:
          enum:
          - emergency
          - hospital
          - office
          - ground_ambulance
          - air_ambulance
          type: string
        insuranceStatus:
          enum:
          - in
          - out
          - unknown
          - self_pay
          type: string
        askedCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        eobOwedCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        targetCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        lines:
          type: array
          items:
            $ref: '#/components/schemas/NegotiatorLine'
          maxItems: 200
        issues:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 60000
          maxItems: 20
        steps:
          type: array
          items:
            $ref: '#/components/schemas/NegotiatorStep'
          maxItems: 15
          minItems: 1
      required:
      - askedCents
      - careSetting
      - insuranceStatus
      - issues
      - lines
      - steps
      - targetCents
    NegotiatorLine:
      type: object
      properties:
        service:
          type: string
          maxLength: 60000
        units:
          type: number
          format: double
          maximum: 1000000
          minimum: 0
        billedCents:
          type: integer
          maximum: 1000000000
          minimum: -1000000000
      required:
      - billedCents
      - service
      - units
    NegotiatorOutput:
      type: object
      properties:
        pushback:
          type: array
          items:
            $ref: '#/components/schemas/NegotiatorPushback'
          maxItems: 8
        concerns:
          type: array
          items:
            $ref: '#/components/schemas/NegotiatorConcern'
          maxItems: 4
        selfPayDiscountPct:
          type: integer
          maximum: 60
          minimum: 0
      required:
      - concerns
      - pushback
    NegotiatorPushback:
      type: object
      properties:
        stepId:
          enum:
          - open
          - itemized_bill
          - duplicate
          - match_eob
          - bill_insurance
          - match_estimate
          - surprise_billing
          - insurer_review
          - line_concern
          - financial_assistance
          - target
          - budget
          - confirm
          type: string
          description: The id of one of inputs.steps.
        objection:
          type: string
          minLength: 1
          description: What the billing office might say.
          maxLength: 160
        reply:
          type: string
          minLength: 1
          description: The reader's spoken answer, in the first person.
          maxLength: 300
      required:
      - objection
      - reply
      - stepId
    NegotiatorRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/NegotiatorInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - negotiator
          type: string
      required:
      - inputs
      - tool
    NegotiatorStep:
      type: object
      properties:
        id:
          enum:
          - open
          - itemized_bill
          - duplicate
          - match_eob
          - bill_insurance
          - match_estimate
          - surprise_billing
          - insurer_review
          - line_concern
          - financial_assistance
          - target
          - budget
          - confirm
          type: string
        say:
          type: string
          minLength: 1
          maxLength: 60000
      required:
      - id
      - say
    PlanFields:
      type: object
      description: The terms of the user's plan, without names. An absent or null
        amount is unknown.
      properties:
        type:
          enum:
          - hmo
          - ppo
          - epo
          - hdhp
          - other
          type: string
        coverageSource:
          enum:
          - employer
          - individual
          - medicare_advantage
          - part_d
          - original_medicare
          - medicaid
          - other
          type: string
        funding:
          enum:
          - insured
          - self_funded
          - unknown
          type: string
        year:
          type: integer
          maximum: 2100
          minimum: 2000
        deductibleCents:
          type:
          - integer
          - 'null'
          maximum: 1000000000
          minimum: 0
        deductibleMetCents:
          type:
          - integer
          - 'null'
          maximum: 1000000000
          minimum: 0
        oopMaxCents:
          type:
          - integer
          - 'null'
          maximum: 1000000000
          minimum: 0
        oopMetCents:
          type:
          - integer
          - 'null'
          maximum: 1000000000
          minimum: 0
        coinsurancePct:
          type:
          - integer
          - 'null'
          maximum: 100
          minimum: 0
      required:
      - coverageSource
      - funding
      - type
      - year
    PrescriptionAlternative:
      type: object
      description: An option, with its estimated price for as many days as the reader's
        fill lasts.
      properties:
        lowCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        highCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        kind:
          enum:
          - same_drug
          - different_drug
          - copay_card
          - assistance_program
          type: string
        name:
          type: string
          minLength: 1
          maxLength: 80
        description:
          type: string
          minLength: 1
          maxLength: 260
        isCashPrice:
          type: boolean
          description: True if it is bought outside insurance.
      required:
      - description
      - highCents
      - isCashPrice
      - kind
      - lowCents
      - name
    PrescriptionDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/PrescriptionOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - prescription
          type: string
      required:
      - entitlement
      - result
      - tool
    PrescriptionInput:
      type: object
      properties:
        drug:
          type: string
          minLength: 2
          maxLength: 60000
        dose:
          type: string
          minLength: 1
          maxLength: 60000
        quantity:
          type: number
          format: double
          maximum: 10000
          minimum: 0.01
        pricePaidCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        refillInterval:
          enum:
          - '30'
          - '60'
          - '90'
          - once
          type: string
        paymentMethod:
          enum:
          - insurance
          - cash
          type: string
      required:
      - dose
      - drug
      - paymentMethod
      - pricePaidCents
      - quantity
      - refillInterval
    PrescriptionOutput:
      type: object
      properties:
        isRecognized:
          type: boolean
        alternatives:
          type: array
          items:
            $ref: '#/components/schemas/PrescriptionAlternative'
          maxItems: 8
        pricedProduct:
          type: string
          minLength: 1
          description: What pharmacyPrices are for.
          maxLength: 80
        pharmacyPrices:
          type: array
          items:
            $ref: '#/components/schemas/PrescriptionPharmacyPrice'
          maxItems: 6
        pharmacistQuestions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 160
          maxItems: 4
      required:
      - alternatives
      - isRecognized
      - pharmacistQuestions
      - pharmacyPrices
    PrescriptionPharmacyPrice:
      type: object
      description: The estimated cash price of the reader's fill at one kind of pharmacy.
      properties:
        lowCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        highCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        kind:
          enum:
          - chain
          - supermarket
          - warehouse_club
          - independent
          - mail_order
          - discount_card
          type: string
      required:
      - highCents
      - kind
      - lowCents
    PrescriptionRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/PrescriptionInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - prescription
          type: string
      required:
      - inputs
      - tool
    PurchaseRequest:
      type: object
      properties:
        store:
          enum:
          - apple
          - google
          type: string
        receipt:
          type: string
          minLength: 1
          maxLength: 200000
      required:
      - receipt
      - store
    RunEvent:
      oneOf:
      - $ref: '#/components/schemas/DeltaEvent'
      - $ref: '#/components/schemas/DoneEvent'
      - $ref: '#/components/schemas/ErrorEvent'
    RunRequest:
      oneOf:
      - $ref: '#/components/schemas/CoverageRunRequest'
      - $ref: '#/components/schemas/AppealRunRequest'
      - $ref: '#/components/schemas/EnrollmentRunRequest'
      - $ref: '#/components/schemas/EobRunRequest'
      - $ref: '#/components/schemas/NegotiatorRunRequest'
      - $ref: '#/components/schemas/EstimatorRunRequest'
      - $ref: '#/components/schemas/PrescriptionRunRequest'
      - $ref: '#/components/schemas/MentalHealthRunRequest'
      - $ref: '#/components/schemas/YearEndRunRequest'
      discriminator:
        propertyName: tool
        mapping:
          coverage: '#/components/schemas/CoverageRunRequest'
          appeal: '#/components/schemas/AppealRunRequest'
          enrollment: '#/components/schemas/EnrollmentRunRequest'
          eob: '#/components/schemas/EobRunRequest'
          negotiator: '#/components/schemas/NegotiatorRunRequest'
          estimator: '#/components/schemas/EstimatorRunRequest'
          prescription: '#/components/schemas/PrescriptionRunRequest'
          mental_health: '#/components/schemas/MentalHealthRunRequest'
          year_end: '#/components/schemas/YearEndRunRequest'
    SuggestedCode:
      type: object
      description: A medical code for the user to confirm against their documents.
      properties:
        system:
          enum:
          - CPT
          - HCPCS
          - ICD-10
          type: string
        code:
          type: string
          minLength: 1
          maxLength: 10
          pattern: ^[A-Z0-9][A-Z0-9.-]{2,9}$
        description:
          type: string
          minLength: 1
          description: In plain words, not the official descriptor.
          maxLength: 200
      required:
      - code
      - description
      - system
    YearEndDoneEvent:
      type: object
      properties:
        result:
          $ref: '#/components/schemas/YearEndOutput'
        entitlement:
          $ref: '#/components/schemas/Entitlement'
        tool:
          enum:
          - year_end
          type: string
      required:
      - entitlement
      - result
      - tool
    YearEndFsa:
      type: object
      properties:
        rule:
          enum:
          - forfeit
          - grace_period
          - carryover
          - unknown
          type: string
        phase:
          enum:
          - spending
          - claiming
          - closed
          type: string
        expiringCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        carryoverCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        spendDeadline:
          type: string
          format: date
        claimDeadline:
          type: string
          format: date
        isClaimDeadlineAssumed:
          type: boolean
      required:
      - carryoverCents
      - claimDeadline
      - expiringCents
      - isClaimDeadlineAssumed
      - phase
      - rule
      - spendDeadline
    YearEndHsa:
      type: object
      properties:
        taxYear:
          type: integer
          maximum: 2101
          minimum: 2000
        deadline:
          type: string
          format: date
        remainingCents:
          type:
          - integer
          - 'null'
          maximum: 1000000000
          minimum: 0
      required:
      - deadline
      - remainingCents
      - taxYear
    YearEndIdea:
      type: object
      description: One way to use or claim FSA money.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
        detail:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - detail
      - title
    YearEndInput:
      type: object
      properties:
        today:
          type: string
          format: date
        planEndDate:
          type: string
          format: date
        deductibleRemainingCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        oopRemainingCents:
          type: integer
          maximum: 1000000000
          minimum: 0
        fsa:
          oneOf:
          - $ref: '#/components/schemas/YearEndFsa'
          - type: 'null'
        hsa:
          oneOf:
          - $ref: '#/components/schemas/YearEndHsa'
          - type: 'null'
        plannedCare:
          type: string
          maxLength: 60000
      required:
      - deductibleRemainingCents
      - fsa
      - hsa
      - oopRemainingCents
      - planEndDate
      - plannedCare
      - today
    YearEndOutput:
      type: object
      properties:
        fsaIdeas:
          type: array
          items:
            $ref: '#/components/schemas/YearEndIdea'
          description: Empty unless FSA money is expiring and its phase is not closed.
          maxItems: 5
        questions:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 160
          description: To ask the benefits office or insurer.
          maxItems: 3
      required:
      - fsaIdeas
      - questions
    YearEndRunRequest:
      type: object
      properties:
        inputs:
          $ref: '#/components/schemas/YearEndInput'
        planFields:
          oneOf:
          - $ref: '#/components/schemas/PlanFields'
          - type: 'null'
        tool:
          enum:
          - year_end
          type: string
      required:
      - inputs
      - tool
  securitySchemes:
    deviceToken:
      type: http
      scheme: bearer
