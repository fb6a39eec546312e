/** Given names that are frequent in the US and are not ordinary words. */
export const GIVEN_NAMES = `
  aaliyah aaron abby abdul abdullah abel abigail abraham ada adam addison adeline aditya adrian
  adriana adrienne agnes ahmad ahmed aidan aiden aimee aisha alan alana albert alberto alec
  alejandra alejandro alex alexa alexander alexandra alexis alfonso alfred alfredo ali alice
  alicia alison allan allen allison alma alvin alyssa amanda amara amelia amina amir amit amy ana
  ananya anders andre andrea andres andrew andy angela angelica angelina angie anil anita anjali
  ann anna annabelle anne annette annie annika anthony antoine antonia antonio aria ariana ariel
  arjun arlene armando arnold arthur arturo asher ashley astrid aubrey audrey aurora austin ava
  avery axel ayesha bailey barbara barry beatrice beatriz becky bella ben benjamin bernadette
  bernard bernice bertha beth bethany betsy betty beverly bianca billy bjorn blake blanca bobby
  bonnie boris brad bradley brady brandi brandon brandy brenda brendan brent brett brian briana
  brianna bridget brittany brooke bruce bruno bryan bryce byron caitlin caleb calvin cameron
  camila camille candace cara carl carla carlos carly carmen carole carolina caroline carolyn
  carrie carson carter casey cassandra catherine cathy cecilia cedric celeste celia cesar chad
  charlene charles charlie charlotte chelsea chen cheryl chester chloe chris christina christine
  christopher christy cindy claire clara clarence claude claudia clayton clement clifford clinton
  clyde cody cole colin colleen colton connie connor conrad constance cora corey cornelius
  courtney craig cristina curtis cynthia daisy damian damon dan dana daniel daniela danielle danny
  daphne darius darlene darnell darrell darren darryl dave david deanna debbie deborah debra
  declan deepa deepak delia delores denise dennis derek derrick deshawn desiree desmond devin
  devon diana diane diego dimitri dmitri dolores dominic dominique donald donna dora doris dorothy
  doug douglas duane dustin dwayne dwight dylan earl ebony eddie edgar edith edna eduardo edward
  edwin eileen elaine eleanor elena eli eliana elias elijah elisa elise eliza elizabeth ella ellen
  ellie elliot elliott eloise elsa elsie emil emilia emilio emily emma emmanuel emmett enrique
  eric erica erik erika erin ernest ernesto esperanza esteban esther ethan ethel eugene eva evan
  evelyn everett ezekiel ezra farah fatima felicia felipe felix fernanda fernando finn fiona
  florence floyd frances francesca francis francisco francois franklin fred frederick gabriel
  gabriela gabriella gabrielle gail garrett gary gavin geoffrey george gerald geraldine gerardo
  gianna gilbert gina giovanni gladys glen glenda glenn gloria gordon graham grayson greg gregory
  greta gretchen guadalupe guillermo gustavo gwen gwendolyn hailey haley hana hank hannah hans
  harold harper harriet harry harvey hassan hayden hector heidi helen helena henry herbert herman
  hilda hiroshi howard hudson hugh hugo hussein ian ibrahim ida ignacio igor imani ines ingrid
  irene irina irma isaac isabel isabella isabelle isaiah isla ismael ivan jackie jackson jacob
  jacqueline jaime jake jamal james jamie jane janelle janet janice jared jasmine jason jasper
  javier jaxon jayden jean jeanette jeanne jeff jeffrey jen jenna jennifer jenny jeremiah jeremy
  jermaine jerome jerry jesse jessica jessie jesus jill jillian jim jimmy jo joan joann joanna
  joanne joaquin jocelyn jodi joe joel joey johanna john johnny jon jonah jonathan jordan jorge
  jose josefina joseph josephine josh joshua josiah josie joyce juan juana juanita judith judy
  julia julian juliana julie juliet julio justin kai kaitlyn kara kareem karen karina karl karla
  kate katelyn katherine kathleen kathryn kathy katie katrina kay kayla kaylee keisha keith kelly
  kelsey ken kendall kendra kenji kenneth kenny kent kerry kevin khalid kiara kim kimberly kirk
  krista kristen kristin kristina kurt kwame kyle kylie lakshmi landon larry lars latasha latisha
  latoya laura lauren laurie lawrence layla leah lee leila lena leo leon leonard leonardo leroy
  leslie lester leticia levi lewis liam lila liliana lillian linda lindsay lindsey lisa liz lloyd
  logan lois lola loren lorena lorenzo loretta lori lorraine lou louis louise lourdes luca lucas
  lucia lucille lucinda lucy luis luisa luke luna luz lydia lynn mabel mackenzie maddie madeline
  madelyn madison maggie malcolm malik mallory mandy manuel marc marcia marco marcos marcus
  margaret margarita maria mariah mariam marian mariana marianne marie marilyn marina mario marion
  marisa marisol marissa marjorie marlene marsha marta martha martin marvin mary maryam mateo matt
  matteo matthew maureen maurice maxine maxwell maya meera megan meghan mei melanie melinda
  melissa melvin mercedes meredith mia micah michael michaela michele michelle miguel mike mikhail
  mila mildred milo milton mindy minh miranda miriam mitchell mohamed mohammad mohammed molly mona
  monica monique morgan moses muhammad mustafa myra myrtle nadia nadine nancy naomi natalia
  natalie natasha nate nathan nathaniel neha neil nelson nia nicholas nick nicolas nicole nikhil
  nina noah noel noelle nolan noor nora norma norman olga oliver olivia omar ophelia oscar otis
  owen pablo paige pam pamela paola patrice patricia patrick patty paul paula pauline pedro peggy
  penelope pete peter phil philip phillip phoebe phyllis pierre piper pooja preston priscilla
  priya quentin quinn rachel rafael rahul raj rajesh ralph ramon ramona randall randy raquel
  rashid raul ravi raymond rebecca regina reginald rene renee rhonda ricardo richard rick ricky
  riley rita robert roberta roberto robyn rodney rodrigo roger rohan roland ron ronald ronnie rosa
  rosalind rosemary rosie ross rowan roxanne roy ruben russell ruth ryan sabrina sadie sally
  salvador sam samantha samir samira samuel sandra sanjay santiago sara sarah sasha savannah
  scarlett scott sean sebastian selena serena sergei sergio seth shane shannon sharon shaun shawn
  sheila shelby shelley sherry shirley sidney sierra silas silvia simon simone siobhan skylar
  sofia sonia sonya sophia sophie spencer stacey stacy stan stanley stefan stella stephanie
  stephen steve steven stuart sunita suresh susan susana susie suzanne svetlana sydney sylvia
  tabitha talia tamara tamika tammy tanya tara tariq tasha tatiana taylor ted teresa terrance
  terrence terri terry tessa thelma theo theodore theresa thomas thuy tiffany tim timothy tina
  toby todd tom tomas tommy toni tony tonya tracey tracy travis trevor tricia tristan troy tyler
  tyrone ursula valentina valeria valerie vanessa vera vernon veronica vicki vicky victor victoria
  vijay vikram vincent viola vivian vladimir wallace walter wanda warren wayne wei wendy wesley
  whitney william willie wilma wyatt xavier ximena yasmine yesenia yolanda yuki yusuf yvette
  yvonne zach zachary zainab zara zoe zoey
`;

/** Surnames that are frequent in the US and are not ordinary words. */
export const SURNAMES = `
  acosta adams aguilar alvarez anderson armstrong banerjee barnes bennett bryant butler campbell
  carpenter carroll castillo castro chang chavez choi chung clark cohen coleman collins contreras
  cooper cox crawford cruz cunningham davis delgado desai diaz dixon dominguez duncan dunn edwards
  ellis espinoza estrada evans ferguson fernandez figueroa flores foster freeman garcia gardner
  garza gibson goldberg gomez gonzales gonzalez griffin guerrero gupta gutierrez guzman hamilton
  hansen hanson harris harrison hart hawkins hayes henderson hernandez herrera hicks hoffman
  holmes huang hughes huynh jacobs jenkins jensen jimenez johnson johnston jones kaplan kaur
  kennedy khan kowalski kumar larson lin liu lopez maldonado marquez marshall martinez mcdonald
  medina mejia mendez mendoza meyer miller moore morales moreno morris munoz murphy murray myers
  nakamura nguyen nichols nunez o'brien o'connor okafor olson ortega ortiz owens palmer parker
  patel patterson payne pena perez perkins perry peters peterson pham phillips pierce porter
  powell rahman ramirez ramos reddy reyes reynolds richards richardson rios rivera roberts
  robertson robinson rodriguez rogers rojas romero ruiz salazar sanchez sanders sandoval santos
  schmidt schneider schultz schwartz shah sharma shaw silva simmons simpson singh smith snyder
  soto stephens stevens stewart sullivan suzuki tanaka thompson torres tran tucker turner valdez
  vargas vasquez vazquez vega wagner wang watkins watson weaver webb weber wheeler williams willis
  wilson wong wright yang zhang zhao zhou
`;

/** Given names that are also ordinary words or abbreviations. */
export const AMBIGUOUS_GIVEN_NAMES = `
  al amber angel april art august autumn barb bill bob brook bud carol chance chase chip christian
  clay cliff crystal dale dawn dean destiny don drew ed eve faith frank gene grace grant guy
  harmony hazel heather holly hope hunter iris ivy jack jade jan jay joy june lance lily mark
  mason max may melody miles norm olive pat pearl penny ray reed rich river rob robin rose ruby
  sage sandy sky sue summer trinity violet wade will willow
`;

/** Surnames that are also ordinary words. */
export const AMBIGUOUS_SURNAMES = `
  baker ball banks bell best bird bishop black block blue bond bridge brooks brown burns bush case
  cash castle child church cook court cross day east field fields fisher ford forest fox frost
  glass gold golden good gray green hall hand head hill house king knight lake land lane law
  little long love man march marsh moon mount north page park parks pen post power powers price
  prince rice sharp short silver small snow son south spring springs st stone street strong sun
  valley wall ward waters weeks well wells west white winter wolf wood woods young
`;
