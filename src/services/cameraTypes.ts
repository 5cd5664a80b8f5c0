export interface Camera {}

export interface TextRecognizer {}
